import {addDays} from 'date-fns/addDays';
import {formatLocalDate} from '../../src/domain/dates';
import CUSTOMERS from './auroraCustomers.json';
import ITEMS from './auroraItems.json';

const PRICE_TABLES = [
  {
    code: 'WHOLESALE',
    name: 'Wholesale',
    factor: 1,
    excludedItemCodes: ['PA-305'],
  },
  {code: 'RETAIL', name: 'Retail', factor: 1.1, excludedItemCodes: []},
  {code: 'KEY', name: 'Key accounts', factor: 0.95, excludedItemCodes: []},
];

const PAYMENT_TERMS = [
  {code: 'CASH', label: 'Cash', installments: 1},
  {code: '30', label: '30 days', installments: 1},
  {code: '30-60', label: '30/60 days', installments: 2},
  {code: '30-60-90', label: '30/60/90 days', installments: 3},
];

const STANDARD_POLICY = {
  code: 'STANDARD',
  name: 'Standard',
  isDefault: true,
  minOrderTotal: 50000,
  paymentTermCodes: ['CASH', '30', '30-60'],
  tierDiscounts: [
    {minTotal: 100000, pct: '3'},
    {minTotal: 200000, pct: '5'},
  ],
};

const OPEN_ACCOUNTS = [
  {
    customerCode: 'C-001',
    documentNo: 'NF 20418',
    dueInDays: -15,
    amount: 89000,
  },
  {
    customerCode: 'C-001',
    documentNo: 'NF 20577',
    dueInDays: 14,
    amount: 124000,
  },
  {customerCode: 'C-002', documentNo: 'NF 20541', dueInDays: 11, amount: 74280},
  {
    customerCode: 'C-003',
    documentNo: 'NF 20102',
    dueInDays: -74,
    amount: 131050,
  },
  {
    customerCode: 'C-003',
    documentNo: 'NF 20233',
    dueInDays: -46,
    amount: 96400,
  },
  {
    customerCode: 'C-004',
    documentNo: 'NF 20630',
    dueInDays: 29,
    amount: 318960,
  },
  {customerCode: 'C-005', documentNo: 'NF 20560', dueInDays: 6, amount: 268000},
  {
    customerCode: 'C-006',
    documentNo: 'NF 20602',
    dueInDays: 23,
    amount: 187330,
  },
];

function createPrices({code, factor, excludedItemCodes}) {
  const scalePrice = cents => Math.round((cents * factor) / 10) * 10;
  return ITEMS.filter(item => !excludedItemCodes.includes(item.code)).map(
    item => ({
      priceTableCode: code,
      itemCode: item.code,
      unitPrice: scalePrice(item.wholesalePrice),
      minUnitPrice: scalePrice(item.wholesaleMinPrice),
    }),
  );
}

/** Aurora's master data by feed name, in the format of docs/erp-rest-contract.md. */
export function createAuroraFeeds(now) {
  const formatRelativeDate = dayCount =>
    formatLocalDate(addDays(now, dayCount));
  return {
    items: ITEMS.map(
      ({wholesalePrice, wholesaleMinPrice, stockQty, ...item}) => item,
    ),
    stock: ITEMS.map(item => ({itemCode: item.code, quantity: item.stockQty})),
    'price-tables': PRICE_TABLES.map(({code, name}) => ({
      code,
      name,
      validFrom: formatRelativeDate(-365),
      validTo: null,
    })),
    prices: PRICE_TABLES.flatMap(createPrices),
    'payment-terms': PAYMENT_TERMS,
    policies: [STANDARD_POLICY],
    customers: CUSTOMERS.map(customer => ({
      id: null,
      version: '1',
      ...customer,
    })),
    'open-accounts': OPEN_ACCOUNTS.map(({dueInDays, ...account}) => ({
      ...account,
      code: account.documentNo,
      dueDate: formatRelativeDate(dueInDays),
    })),
  };
}
