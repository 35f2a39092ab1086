import fc from 'fast-check';
import {getPriceTableId} from '../api/loadCompany';
import {CUSTOMER_IDS, ITEM_IDS} from './company';

const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const requestFault = fc.constantFrom(
  undefined,
  'lostRequest',
  'lostResponse',
  'serverError',
  'captivePortal',
  'proxyUnauthorized',
);

/** Faults and outside changes, in the format of SELLER_ACTIONS. */
export const ENVIRONMENT_ACTIONS = {
  advanceTime: {
    weight: 8,
    fields: {delayMs: fc.constantFrom(0, 50, 150, 400, 3500, 31000, 700000)},
    run: (_, {delayMs}) => jest.advanceTimersByTimeAsync(delayMs),
  },
  startManualSync: {
    weight: 3,
    // Not awaited, so that the next actions run during the sync.
    run({phone}) {
      phone.stores.sync.syncNow();
    },
  },
  clearCache: {
    weight: 1,
    run({phone, ignoreExpectedError}) {
      phone.stores.sync.clearCache().catch(ignoreExpectedError);
    },
  },
  setOnline: {
    weight: 3,
    fields: {isOnline: fc.boolean()},
    run: ({phone}, {isOnline}) => phone.setOnline(isOnline),
  },
  setForeground: {
    weight: 1,
    fields: {isForeground: fc.boolean()},
    run: ({phone}, {isForeground}) =>
      phone.services.appState.setForeground(isForeground),
  },
  failRequests: {
    weight: 4,
    fields: {faults: fc.array(requestFault, {minLength: 1, maxLength: 8})},
    run({phone}, {faults}) {
      phone.requestFaults = [...faults];
    },
  },
  failWrite: {
    weight: 4,
    fields: {
      writeIndex: fc.nat(10),
      fault: fc.constantFrom('fail', 'crashBefore', 'crashAfter'),
    },
    run({phone}, {writeIndex, fault}) {
      phone.writeFaults = [...Array(writeIndex), fault];
    },
  },
  crash: {weight: 1, run: ({phone}) => phone.crash()},
  jumpClock: {
    weight: 1,
    fields: {offsetMs: fc.constantFrom(-YEAR_MS, -HOUR_MS, HOUR_MS, YEAR_MS)},
    run: (_, {offsetMs}) => jest.setSystemTime(Date.now() + offsetMs),
  },
  expireAccessTokens: {
    weight: 1,
    run: ({api}) => api.sessions.expireAccessTokens(),
  },
  expireSessions: {weight: 1, run: ({api}) => api.sessions.expireSessions()},
  changePrice: {
    weight: 1,
    fields: {
      itemId: fc.constantFrom(...ITEM_IDS),
      unitPrice: fc.integer({min: 900, max: 3000}),
    },
    run: ({api}, {itemId, unitPrice}) =>
      api.setPrice(getPriceTableId('WHOLESALE'), itemId, {
        unitPrice,
        minUnitPrice: unitPrice - 100,
      }),
  },
  changeCustomerInErp: {
    weight: 1,
    fields: {
      id: fc.constantFrom(...CUSTOMER_IDS),
      status: fc.constantFrom('active', 'blocked'),
    },
    run: ({api}, {id, status}) => api.erp.changeCustomer(id, {status}),
  },
};
