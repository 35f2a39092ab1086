import {createContext, useContext, useMemo} from 'react';
import {createFormatters} from '../locales/formatters';

const DEFAULT_CURRENCY = 'BRL';

const FormattersContext = createContext(null);

export function FormattersProvider({
  language,
  currency = DEFAULT_CURRENCY,
  children,
}) {
  const formatters = useMemo(
    () => createFormatters({language, currency}),
    [language, currency],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters() {
  return useContext(FormattersContext);
}
