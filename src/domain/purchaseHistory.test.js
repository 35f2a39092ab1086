import {subDays} from 'date-fns/subDays';
import {
  createTestLine,
  createTestOrder,
} from '../../dev/testing/orderFactories';
import {findDueCustomers, rankPurchases} from './purchaseHistory';

const NOW = new Date(2027, 0, 10, 12);

function createPastOrder(daysAgo, overrides) {
  return createTestOrder({
    id: `order-${daysAgo}`,
    submittedAt: subDays(NOW, daysAgo).toISOString(),
    ...overrides,
  });
}

function createPurchase(daysAgo, line) {
  return createPastOrder(daysAgo, {lines: [createTestLine(line)]});
}

function createHistory(daysAgoList, overrides) {
  return daysAgoList.map(daysAgo => createPastOrder(daysAgo, overrides));
}

function rankItemIds(orders) {
  return rankPurchases(orders, NOW).map(purchase => purchase.itemId);
}

describe('rankPurchases', () => {
  it('ranks a frequent item above a single recent one', () => {
    const orders = [
      createPurchase(1, {itemId: 'tea'}),
      createPurchase(7, {itemId: 'honey'}),
      createPurchase(14, {itemId: 'honey'}),
    ];

    expect(rankItemIds(orders)).toEqual(['honey', 'tea']);
  });

  it('ranks a recent item above one bought twice a year ago', () => {
    const orders = [
      createPurchase(360, {itemId: 'honey'}),
      createPurchase(370, {itemId: 'honey'}),
      createPurchase(7, {itemId: 'tea'}),
    ];

    expect(rankItemIds(orders)).toEqual(['tea', 'honey']);
  });

  it('takes the quantity and price of the latest purchase', () => {
    const orders = [
      createPurchase(14, {quantity: '3'}),
      createPurchase(7, {quantity: '12', unitPrice: 950}),
    ];

    expect(rankPurchases(orders, NOW)).toMatchObject([
      {lastQuantity: '12', lastUnitPrice: 950},
    ]);
  });

  it('ignores rejected orders', () => {
    expect(rankItemIds([createPastOrder(1, {status: 'rejected'})])).toEqual([]);
  });
});

describe('findDueCustomers', () => {
  it('reports a customer past the median interval', () => {
    expect(findDueCustomers(createHistory([19, 33, 47, 100]), NOW)).toEqual([
      {
        customerId: 'customer-1',
        customerName: 'Mercado Boa Vista',
        lastOrderId: 'order-19',
        daysSinceLastOrder: 19,
        usualIntervalDays: 14,
      },
    ]);
  });

  it.each([
    ['is within the usual interval', [14, 28, 42]],
    ['has only one interval', [19, 26]],
    ['ordered three times on one day', [19, 19, 19]],
    ['has lapsed', [100, 107, 114]],
  ])('leaves out a customer who %s', (_description, daysAgoList) => {
    expect(findDueCustomers(createHistory(daysAgoList), NOW)).toEqual([]);
  });

  it('leaves out a customer who has a draft', () => {
    const orders = [
      ...createHistory([19, 33, 47]),
      createTestOrder({status: 'draft'}),
    ];

    expect(findDueCustomers(orders, NOW)).toEqual([]);
  });

  it('lists the most late customer first', () => {
    const orders = [
      ...createHistory([15, 29, 43], {customerId: 'a'}),
      ...createHistory([15, 22, 29], {customerId: 'b'}),
    ];

    expect(findDueCustomers(orders, NOW).map(due => due.customerId)).toEqual([
      'b',
      'a',
    ]);
  });
});
