import {getCustomerId, getItemId} from '../api/loadCompany';
import {createDemoCompany} from '../data/companies';

const ITEM_CODES = ['PA-101', 'PA-220', 'DA-011'];
const CUSTOMER_CODES = ['C-001', 'C-002'];

export const ITEM_IDS = ITEM_CODES.map(getItemId);
export const CUSTOMER_IDS = CUSTOMER_CODES.map(getCustomerId);

/** The demo company with few records, so that actions collide and runs are quick. */
export function createSimulationCompany() {
  const {feeds, ...company} = createDemoCompany('aurora');
  const hasItem = ({itemCode}) => ITEM_CODES.includes(itemCode);
  return {
    ...company,
    orders: [],
    pendingCustomers: [],
    feeds: {
      ...feeds,
      items: feeds.items.filter(({code}) => ITEM_CODES.includes(code)),
      stock: feeds.stock.filter(hasItem),
      prices: feeds.prices.filter(hasItem),
      customers: feeds.customers.filter(({code}) =>
        CUSTOMER_CODES.includes(code),
      ),
      'open-accounts': [],
    },
  };
}
