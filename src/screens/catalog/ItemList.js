import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {CardListItem, listContentStyle, VirtualList} from '../../components';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {CARD_MARGIN, ItemCard} from './ItemCard';
import {ItemRow} from './ItemRow';

const PHONE_COLUMN_COUNT = 2;
const MIN_PHONE_COLUMN_WIDTH = 120;
const COLUMN_WIDTH = 190;

/** A tablet gets more columns; very large text gets a single one. */
function calculateColumnCount({width, fontScale}) {
  const scaledWidth = width / fontScale;
  if (scaledWidth < PHONE_COLUMN_COUNT * MIN_PHONE_COLUMN_WIDTH) {
    return 1;
  }
  return Math.max(PHONE_COLUMN_COUNT, Math.floor(scaledWidth / COLUMN_WIDTH));
}

/** Scrolls back to the top when `resultKey` changes. */
export const ItemList = observer(function ItemList({
  items,
  resultKey,
  header,
  editor,
  priceTableId,
  lastQuantitiesByItemId,
}) {
  const {preferences} = useStores();
  const {onRefresh, isRefreshing} = usePullToSync();
  const dimensions = useWindowDimensions();
  const listRef = useRef(null);
  const isGrid = preferences.catalogLayout === 'grid';
  const lastIndex = items.length - 1;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [resultKey]);

  const renderItem = useCallback(
    ({item, index}) => {
      const lastQuantity = lastQuantitiesByItemId.get(item.id);
      const itemProps = {item, editor, priceTableId, lastQuantity};
      return isGrid ? (
        <ItemCard {...itemProps} />
      ) : (
        <CardListItem isFirst={index === 0} isLast={index === lastIndex}>
          <ItemRow {...itemProps} />
        </CardListItem>
      );
    },
    [isGrid, lastIndex, editor, priceTableId, lastQuantitiesByItemId],
  );

  return (
    <VirtualList
      key={preferences.catalogLayout}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      numColumns={isGrid ? calculateColumnCount(dimensions) : 1}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={isGrid && styles.gridHeader}
      contentContainerStyle={isGrid ? styles.gridContent : listContentStyle}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      refreshing={isRefreshing}
    />
  );
});

const styles = StyleSheet.create({
  gridContent: {paddingHorizontal: spacing.lg - CARD_MARGIN},
  gridHeader: {paddingHorizontal: CARD_MARGIN},
});
