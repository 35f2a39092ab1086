import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  Screen,
} from '../../../components';
import {useLoad} from '../../../hooks/useLoad';
import {useStores} from '../../../hooks/useStores';
import {usePricedCatalog} from '../usePricedCatalog';
import {AddToCartBar} from './AddToCartBar';
import {ItemFacts} from './ItemFacts';
import {PhotoCarousel} from './PhotoCarousel';

export const ItemDetailScreen = observer(function ItemDetailScreen({
  navigation,
  route,
}) {
  const {itemId, priceTableId} = route.params;
  const {t} = useTranslation('catalog');
  const {catalog} = useStores();
  const {editor, priceTable, purchases, ...catalogLoad} =
    usePricedCatalog(priceTableId);
  const detailLoad = useLoad(
    useCallback(() => catalog.loadItemDetail(itemId), [catalog, itemId]),
  );
  const failedLoad = [catalogLoad, detailLoad].find(({error}) => error);
  const item = catalog.getItemDetail(itemId);

  function renderPlaceholder() {
    if (failedLoad) {
      return <ErrorState error={failedLoad.error} onRetry={failedLoad.retry} />;
    }
    if (detailLoad.isLoading) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        icon="catalog"
        title={t('withdrawn.title')}
        message={t('withdrawn.message')}
        action={{
          label: t('withdrawn.action'),
          variant: 'tinted',
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }

  if (failedLoad || !item) {
    return (
      <Screen isScrollable={false} header={<Header />}>
        {renderPlaceholder()}
      </Screen>
    );
  }

  const lastQuantity = purchases.find(
    purchase => purchase.itemId === itemId,
  )?.lastQuantity;
  return (
    <Screen
      header={<Header title={item.erpCode} />}
      footer={
        <AddToCartBar
          item={item}
          editor={editor}
          priceTableId={priceTable?.id}
          lastQuantity={lastQuantity}
        />
      }
    >
      <PhotoCarousel key={item.photoKeys.join()} photoKeys={item.photoKeys} />
      <ItemFacts item={item} editor={editor} priceTable={priceTable} />
    </Screen>
  );
});
