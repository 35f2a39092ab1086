import {createAuroraFeeds} from './auroraFeeds';
import {AURORA_ORDERS} from './auroraOrders';
import {TEST_LOGINS} from './logins';
import {createOrderHistory} from './orderHistory';

const EMPTY_FEEDS = {
  items: [],
  stock: [],
  'price-tables': [],
  prices: [],
  'payment-terms': [],
  policies: [],
  customers: [],
  'open-accounts': [],
};

function createAurora(now) {
  const feeds = createAuroraFeeds(now);
  return {
    name: 'Aurora Foods',
    primaryColor: '#1652F0',
    secondaryColor: '#FF9500',
    logoFileName: 'aurora-logo.png',
    supportName: 'Aurora help desk',
    supportEmail: 'support@aurora.example',
    supportPhone: '(19) 99800-1234',
    isImported: true,
    feeds,
    pendingCustomers: [
      {
        sellerKey: 'ana',
        legalName: 'Armazém São Jorge Ltda',
        tradeName: 'Armazém São Jorge',
        taxId: '12ABC34501DE35',
        email: 'jorge@saojorge.example',
        phone: '(19) 99566-0423',
        street: 'Rua São Jorge',
        number: '23',
        city: 'Campinas',
        state: 'SP',
        postalCode: '13035270',
        priceTableCode: 'WHOLESALE',
      },
    ],
    orders: createOrderHistory(AURORA_ORDERS, feeds, now),
  };
}

function createSerraVerde() {
  return {
    name: 'Serra Verde Tools',
    primaryColor: '#0B7A55',
    secondaryColor: '#F5C518',
    logoFileName: null,
    supportName: null,
    supportEmail: null,
    supportPhone: null,
    isImported: false,
    feeds: EMPTY_FEEDS,
    pendingCustomers: [],
    orders: [],
  };
}

const COMPANY_FACTORIES = {
  aurora: createAurora,
  'serra-verde': createSerraVerde,
};

export const DEMO_COMPANY_KEYS = Object.keys(COMPANY_FACTORIES);

/** One demo company with dates relative to `now`. dev/api, dev/erp and the seed load it. */
export function createDemoCompany(key, now = new Date()) {
  return {
    key,
    currency: 'BRL',
    users: TEST_LOGINS.filter(login => login.companyKey === key),
    ...COMPANY_FACTORIES[key](now),
  };
}
