import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLoad} from '../../hooks/useLoad';
import {useServices} from '../../hooks/useStores';
import {usePricedCatalog} from '../catalog/usePricedCatalog';
import {OrderPlaceholder} from '../orders/OrderPlaceholder';
import {PastedOrder} from './PastedOrder';

export const PasteOrderScreen = observer(function PasteOrderScreen() {
  const {t} = useTranslation('paste');
  const {clipboard} = useServices();
  const {editor, purchases, isLoading, error, retry} = usePricedCatalog();
  const [clipboardText, setClipboardText] = useState('');
  // An unreadable clipboard leaves the message empty, for the seller to fill in.
  const clipboardLoad = useLoad(
    useCallback(
      async () => setClipboardText(await clipboard.readText()),
      [clipboard],
    ),
  );

  if (error || !editor || isLoading || clipboardLoad.isLoading) {
    return (
      <OrderPlaceholder
        title={t('title')}
        isLoading={Boolean(editor)}
        error={error}
        retry={retry}
      />
    );
  }
  return (
    <PastedOrder
      editor={editor}
      purchases={purchases}
      clipboardText={clipboardText}
    />
  );
});
