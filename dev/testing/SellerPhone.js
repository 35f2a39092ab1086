import {when} from 'mobx';
import {RootStore} from '../../src/models/RootStore';
import {getCustomerId, getItemId, getUserId} from '../api/loadCompany';
import {createTestPhone, getLogin} from './createTestPhone';

export const NEW_CUSTOMER_VALUES = {
  legalName: 'Mercearia Nova Ltda',
  tradeName: null,
  taxId: '48291736000192',
  email: null,
  phone: null,
  street: null,
  number: null,
  city: null,
  state: null,
  postalCode: null,
  priceTableId: null,
};

/** The app's real stores on device fakes, for tests that span restarts. */
export class SellerPhone {
  constructor(options) {
    Object.assign(this, createTestPhone(options));
  }

  get stores() {
    return this.rootStore.stores;
  }

  /** The stored key-value pairs of a user's database. */
  getStoredValues(loginKey = 'ana') {
    return this.services.storage.databases.get(`user-${getUserId(loginKey)}`);
  }

  listRequests(path) {
    return this.network.requests.filter(request => request.path === path);
  }

  /** Gives `fault` to every request for `path`, until `clearFaults`. */
  failRequests(path, fault) {
    this.network.selectFault = request =>
      request.path === path ? fault : undefined;
  }

  clearFaults() {
    this.network.selectFault = () => undefined;
  }

  setOnline(isOnline) {
    this.services.connectivity.setOnline(isOnline);
  }

  async start() {
    this.rootStore = new RootStore(this.services);
    await this.rootStore.start();
  }

  async stop() {
    await this.rootStore?.dispose();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async signIn(loginKey = 'ana') {
    await this.stores.session.signIn(getLogin(loginKey));
    await this.sync();
  }

  /** A manual sync, followed by any that it triggers. */
  async sync() {
    const {sync} = this.stores;
    await sync.syncNow();
    await when(() => !sync.isSyncing);
  }

  /** Returns the editor of a new draft of 60 x 10.00, which meets the policy. */
  async startDraft(customerId = getCustomerId('C-001')) {
    const {catalog, customers, drafts} = this.stores;
    await Promise.all([catalog.load(), customers.load()]);
    const {id} = await drafts.startOrder(customers.getCustomer(customerId));
    const editor = drafts.getEditor(id);
    await editor.setItemQuantity(catalog.getItem(getItemId('PA-101')), '60');
    return editor;
  }

  /** Returns the order's id. */
  async submitOrder(customerId) {
    const editor = await this.startDraft(customerId);
    await editor.submit();
    return editor.orderId;
  }
}

/**
 * Registers Jest hooks that give each test fake timers, and returns a function
 * that starts a signed-in, synced phone. The phones are stopped after the test.
 */
export function setUpSellerPhones() {
  const phones = [];
  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    await Promise.all(phones.splice(0).map(phone => phone.stop()));
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  return async function startPhone({loginKey = 'ana', ...options} = {}) {
    const phone = new SellerPhone(options);
    phones.push(phone);
    await phone.start();
    if (loginKey) {
      await phone.signIn(loginKey);
      await jest.advanceTimersByTimeAsync(0);
    }
    return phone;
  };
}
