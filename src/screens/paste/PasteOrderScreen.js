import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../../components';
import {useLoad} from '../../hooks/useLoad';
import {useServices} from '../../hooks/useStores';
import {usePricedCatalog} from '../catalog/usePricedCatalog';
import {PastedOrder} from './PastedOrder';

export const PasteOrderScreen = observer(function PasteOrderScreen({
  navigation,
}) {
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

  function renderPlaceholder() {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (editor) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon="orders"
        title={t('orders:missing.title')}
        message={t('orders:missing.message')}
        action={{
          label: t('common:close'),
          variant: 'tinted',
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }

  if (error || !editor || isLoading || clipboardLoad.isLoading) {
    return (
      <Screen isScrollable={false} header={<Header title={t('title')} />}>
        {renderPlaceholder()}
      </Screen>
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
