import {useCallback} from 'react';
import {selectOption} from '../../domain/orderDraft';
import {useLoad} from '../../hooks/useLoad';
import {useStores} from '../../hooks/useStores';

function findMostUsedTableId(orders) {
  const countOrders = tableId =>
    orders.filter(order => order.priceTableId === tableId).length;
  const tableIds = [...new Set(orders.map(order => order.priceTableId))];
  return tableIds.sort((a, b) => countOrders(b) - countOrders(a))[0];
}

/**
 * Loads the items and the prices of the active order's table or, without an
 * active order, of `preferredPriceTableId`, which defaults to the table of most
 * recent orders. The caller must be an observer.
 */
export function usePricedCatalog(preferredPriceTableId) {
  const {catalog, orders, drafts, purchaseHistory} = useStores();
  const editor = drafts.activeEditor;
  const customerId = editor?.customerId;
  const priceTable = editor
    ? catalog.priceTables.find(({id}) => id === editor.priceTableId)
    : selectOption(
        catalog.usablePriceTables,
        preferredPriceTableId ?? findMostUsedTableId(orders.recentSummaries),
      );
  const priceTableId = priceTable?.id;

  const load = useCallback(
    () =>
      Promise.all([
        catalog.load(),
        editor?.load(),
        priceTableId && catalog.loadPrices(priceTableId),
        customerId && purchaseHistory.loadPurchases(customerId),
      ]),
    [catalog, purchaseHistory, editor, priceTableId, customerId],
  );
  const purchases = purchaseHistory.getPurchases(customerId);
  return {...useLoad(load), editor, priceTable, purchases};
}
