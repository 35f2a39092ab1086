import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters} from '../locales/formatters';

const DEFAULT_CURRENCY = 'BRL';

const FormattersContext = createContext(null);

export function FormattersProvider({currency = DEFAULT_CURRENCY, children}) {
  const {language} = useTranslation().i18n;
  const formatters = useMemo(
    () => createFormatters({language, currency}),
    [language, currency],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters() {
  return useContext(FormattersContext);
}
