import ITEMS from './auroraItems.json';

const CAFE_QUANTITIES = {'DR-410': 6, 'DA-020': 3, 'BK-515': 2, 'PA-101': 4};
const RESTAURANT_QUANTITIES = {
  'FR-708': 12,
  'PA-110': 8,
  'PA-112': 3,
  'PR-640': 2,
  'DR-450': 6,
};
const CANTINA_QUANTITIES = {
  'PA-130': 4,
  'DA-104': 5,
  'DR-462': 12,
  'PR-631': 2,
};
const BAKERY_QUANTITIES = {
  'DA-011': 40,
  'DA-045': 12,
  'DA-020': 5,
  'PA-101': 20,
};
const MARKET_QUANTITIES = {
  'DA-104': 6,
  'PA-220': 12,
  'DR-402': 4,
  'PA-110': 6,
  'PA-101': 10,
  'DR-430': 3,
  'SW-031': 1,
};
const FORTY_LINE_QUANTITIES = Object.fromEntries(
  ITEMS.filter(item => item.code !== 'PA-305' && Number(item.stockQty) > 10)
    .slice(0, 40)
    .map((item, index) => [item.code, 1 + (index % 3)]),
);

/**
 * Oldest first. The defaults are seller 'ana' and status 'invoiced'. Café do
 * Largo (C-002) is the only customer due to reorder.
 */
export const AURORA_ORDERS = [
  {daysAgo: 61, customerCode: 'C-002', quantities: CAFE_QUANTITIES},
  {
    daysAgo: 47,
    customerCode: 'C-002',
    quantities: {...CAFE_QUANTITIES, 'SW-040': 1},
  },
  {daysAgo: 43, customerCode: 'C-001', quantities: MARKET_QUANTITIES},
  {daysAgo: 33, customerCode: 'C-002', quantities: CAFE_QUANTITIES},
  {
    daysAgo: 28,
    customerCode: 'C-001',
    quantities: {'DR-450': 5, 'DR-430': 6},
    sellerKey: 'bruno',
  },
  {daysAgo: 24, customerCode: 'C-005', quantities: BAKERY_QUANTITIES},
  {
    daysAgo: 19,
    customerCode: 'C-002',
    quantities: {...CAFE_QUANTITIES, 'SW-068': 2},
  },
  {
    daysAgo: 14,
    customerCode: 'C-001',
    quantities: {...MARKET_QUANTITIES, 'DA-011': 10, 'BK-501': 8},
    unitPrices: {'PA-220': 2350},
  },
  {daysAgo: 12, customerCode: 'C-011', quantities: CANTINA_QUANTITIES},
  {
    daysAgo: 9,
    customerCode: 'C-010',
    quantities: {'PA-110': 60, 'PA-112': 20, 'DA-020': 30},
    sellerKey: 'bruno',
  },
  {daysAgo: 6, customerCode: 'C-006', quantities: RESTAURANT_QUANTITIES},
  {
    daysAgo: 5,
    customerCode: 'C-004',
    quantities: {'BK-515': 10, 'DR-410': 12, 'DA-045': 15, 'DR-468': 12},
  },
  {
    daysAgo: 4,
    customerCode: 'C-007',
    quantities: {'DR-450': 20, 'DR-430': 25, 'PA-152': 30, 'PA-188': 24},
  },
  {
    daysAgo: 3,
    customerCode: 'C-008',
    quantities: {'FR-741': 3, 'DA-062': 10, 'DR-462': 6},
  },
  {
    daysAgo: 2,
    customerCode: 'C-009',
    quantities: {'PR-601': 15, 'PR-607': 30, 'PR-612': 25.5, 'PR-625': 2},
  },
  {
    daysAgo: 2,
    customerCode: 'C-010',
    quantities: {'DR-430': 40, 'SW-046': 30},
    sellerKey: 'bruno',
    status: 'received',
  },
  {
    daysAgo: 1,
    customerCode: 'C-007',
    quantities: {'DR-436': 4, 'FR-730': 3},
    status: 'cancelled',
  },
  {daysAgo: 1, customerCode: 'C-004', quantities: FORTY_LINE_QUANTITIES},
  {
    daysAgo: 1,
    customerCode: 'C-005',
    quantities: {...BAKERY_QUANTITIES, 'BK-515': 20},
    status: 'rejected',
    rejectReason: 'Credit limit exceeded',
  },
  {
    daysAgo: 0,
    customerCode: 'C-006',
    quantities: RESTAURANT_QUANTITIES,
    status: 'received',
    notes: 'Deliver before 10:00, side entrance.',
  },
  {
    daysAgo: 0,
    customerCode: 'C-010',
    quantities: {'DR-410': 20, 'PA-220': 24},
    sellerKey: 'bruno',
    status: 'received',
  },
  {
    daysAgo: 0,
    customerCode: 'C-011',
    quantities: CANTINA_QUANTITIES,
    status: 'received',
  },
  {
    daysAgo: 0,
    customerCode: 'C-008',
    quantities: {'BK-515': 2, 'PA-220': 6},
    status: 'draft',
  },
];
