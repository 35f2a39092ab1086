import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  PickerField,
  Screen,
  TabHeader,
} from '../../components';
import {useErrorToast} from '../../hooks/useErrorToast';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routes';
import {CatalogBrowser} from './CatalogBrowser';
import {usePricedCatalog} from './usePricedCatalog';

const LayoutButton = observer(function LayoutButton() {
  const {t} = useTranslation('catalog');
  const {preferences} = useStores();
  const showError = useErrorToast();
  const otherLayout = preferences.catalogLayout === 'grid' ? 'list' : 'grid';

  return (
    <IconButton
      icon={otherLayout}
      label={t(`showLayout.${otherLayout}`)}
      onPress={() => preferences.setCatalogLayout(otherLayout).catch(showError)}
    />
  );
});

const EmptyCatalog = observer(function EmptyCatalog() {
  const {t} = useTranslation('catalog');
  const {onRefresh, isRefreshing} = usePullToSync();
  const {company} = useStores().session;
  const cause = company.lastErpSyncAt ? 'notDownloaded' : 'unpublished';

  return (
    <EmptyState
      icon="catalog"
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`)}
      action={{
        label: t('common:syncNow'),
        icon: 'refresh',
        onPress: onRefresh,
        isLoading: isRefreshing,
      }}
    />
  );
});

export const CatalogScreen = observer(function CatalogScreen({navigation}) {
  const {t} = useTranslation('catalog');
  const {catalog} = useStores();
  const [preferredPriceTableId, setPreferredPriceTableId] = useState(null);
  const {editor, priceTable, purchases, error, retry} = usePricedCatalog(
    preferredPriceTableId,
  );
  const hasItems = catalog.isLoaded && catalog.itemCount > 0;

  function renderContent() {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    if (!catalog.isLoaded) {
      return <LoadingState />;
    }
    if (!hasItems) {
      return <EmptyCatalog />;
    }
    return (
      <CatalogBrowser
        editor={editor}
        priceTable={priceTable}
        purchases={purchases}
      />
    );
  }

  const header = (
    <TabHeader title={t('title')}>
      {hasItems && !editor && priceTable && (
        <PickerField
          variant="chip"
          label={t('priceTable')}
          value={priceTable.id}
          options={catalog.usablePriceTables.map(({id, name}) => ({
            value: id,
            label: name,
          }))}
          onChange={setPreferredPriceTableId}
        />
      )}
      {hasItems && editor && (
        <IconButton
          icon="paste"
          label={t('paste:title')}
          onPress={() => navigation.navigate(ROUTES.pasteOrder)}
        />
      )}
      {hasItems && <LayoutButton />}
    </TabHeader>
  );

  return (
    <Screen isScrollable={false} isWide header={header}>
      {renderContent()}
    </Screen>
  );
});
