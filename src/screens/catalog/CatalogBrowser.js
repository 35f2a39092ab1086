import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  NoResultsState,
  Notice,
  OfflineBanner,
  SearchField,
  Text,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {FilterChips, NO_FILTERS} from './FilterChips';
import {ItemList} from './ItemList';

function selectPurchasedItems(items, purchases) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return purchases.map(({itemId}) => itemsById.get(itemId)).filter(Boolean);
}

function ListSummary({itemCount, priceTable}) {
  const {t} = useTranslation('catalog');

  return (
    <View style={styles.summary}>
      <OfflineBanner />
      {!priceTable && (
        <Notice
          tone="warning"
          icon="info"
          message={t('rules:no_usable_price_table')}
        />
      )}
      <View style={styles.captions}>
        <Text aria-live="polite" variant="caption" color="textSecondary">
          {t('common:itemCount', {count: itemCount})}
        </Text>
        {priceTable && (
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={styles.priceTableName}
          >
            {t('pricesOf', {name: priceTable.name})}
          </Text>
        )}
      </View>
    </View>
  );
}

export const CatalogBrowser = observer(function CatalogBrowser({
  editor,
  priceTable,
  purchases,
}) {
  const {t} = useTranslation('catalog');
  const {catalog} = useStores();
  const [text, setText] = useState('');
  const [chosenFilters, setFilters] = useState(NO_FILTERS);
  const hasPurchases = purchases.length > 0;
  // The order that a filter belonged to can end while the filter is on.
  const filters = {
    ...chosenFilters,
    usuallyBuys: chosenFilters.usuallyBuys && hasPurchases,
  };
  const {category, inStockOnly, usuallyBuys} = filters;

  const foundItems = catalog.searchItems({text, category, inStockOnly});
  const items = usuallyBuys
    ? selectPurchasedItems(foundItems, purchases)
    : foundItems;
  const lastQuantitiesByItemId = useMemo(
    () =>
      new Map(
        usuallyBuys
          ? purchases.map(({itemId, lastQuantity}) => [itemId, lastQuantity])
          : [],
      ),
    [usuallyBuys, purchases],
  );

  function clearFilters() {
    setText('');
    setFilters(NO_FILTERS);
  }

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('search')}
        style={styles.search}
      />
      <FilterChips
        filters={filters}
        categories={catalog.categories}
        hasPurchases={hasPurchases}
        onChange={setFilters}
      />
      {items.length > 0 ? (
        <ItemList
          resultKey={JSON.stringify([text, filters])}
          items={items}
          header={
            <ListSummary itemCount={items.length} priceTable={priceTable} />
          }
          editor={editor}
          priceTableId={priceTable?.id}
          lastQuantitiesByItemId={lastQuantitiesByItemId}
        />
      ) : (
        <NoResultsState
          title={t('noResults.title')}
          message={t('noResults.message')}
          onClearFilters={clearFilters}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  summary: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  captions: {flexDirection: 'row', gap: spacing.md},
  priceTableName: {flex: 1},
});
