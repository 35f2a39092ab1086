import {computed, makeObservable} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {getCustomerName, isRegistrationRejected} from '../domain/customer';
import {pickChangedValues} from '../domain/customerSchema';
import {normalizeSearchText, splitSearchWords} from '../domain/search';
import {normalizeTaxId} from '../domain/taxId';
import {compareText, RecordView} from './RecordView';
import {SearchIndex} from './SearchIndex';

const NO_OPEN_ACCOUNTS = [];
const TAX_ID_PUNCTUATION = /[./-]/g;

const searchTextCache = new WeakMap();

/** Starts with the displayed name, so it is also the sort key. */
function getSearchText(customer) {
  if (!searchTextCache.has(customer)) {
    const {legalName, taxId, erpCode} = customer;
    const text = normalizeSearchText(
      [getCustomerName(customer), legalName, taxId, erpCode].join(' '),
    );
    searchTextCache.set(customer, text.replace(TAX_ID_PUNCTUATION, ''));
  }
  return searchTextCache.get(customer);
}

/** A customer that is rejected again after a dismissal has a new key. */
function getRejectionKey({id, rejectedAt}) {
  return `${id} ${rejectedAt}`;
}

function markAsLocal(customer) {
  return {
    ...customer,
    syncState: 'local',
    rejectCode: null,
    rejectParams: null,
    rejectReason: null,
    rejectedAt: null,
    rejectedChanges: null,
    updatedAt: new Date().toISOString(),
  };
}

export class CustomerStore {
  constructor({database, userId}) {
    this.database = database;
    this.replica = database.replica;
    this.userId = userId;
    this.view = new RecordView(database, 'customer');
    const cached = computed({keepAlive: true});
    makeObservable(this, {
      customers: cached,
      searchIndex: cached,
      openAccountsByCustomerId: cached,
      rejectedCustomers: computed,
    });
  }

  async load() {
    await Promise.all([
      this.replica.customers.load(),
      this.replica.openAccounts.load(),
    ]);
  }

  get isLoaded() {
    return (
      this.replica.customers.isLoaded && this.replica.openAccounts.isLoaded
    );
  }

  get customers() {
    return this.view.merge(this.replica.customers.values);
  }

  get customerCount() {
    return this.customers.length;
  }

  get searchIndex() {
    const rows = this.customers
      .map(customer => ({customer, text: getSearchText(customer)}))
      .sort((a, b) => compareText(a.text, b.text));
    return new SearchIndex(
      rows.map(row => row.customer),
      rows.map(row => row.text),
    );
  }

  /** Matches by name, tax ID or ERP code, in name order. */
  searchCustomers({text = '', status} = {}) {
    const words = splitSearchWords(text.replace(TAX_ID_PUNCTUATION, ''));
    const customers = this.searchIndex.search(words);
    return status
      ? customers.filter(customer => customer.status === status)
      : customers;
  }

  getCustomer(id) {
    return this.view.getRecord(this.replica.customers, id);
  }

  findCustomerByTaxId(taxId) {
    const normalizedTaxId = normalizeTaxId(taxId);
    return this.customers.find(
      customer =>
        customer.taxId === normalizedTaxId && !isRegistrationRejected(customer),
    );
  }

  get openAccountsByCustomerId() {
    const accountsByCustomerId = new Map();
    for (const account of this.replica.openAccounts.values) {
      const accounts = accountsByCustomerId.get(account.customerId) ?? [];
      accounts.push(account);
      accountsByCustomerId.set(account.customerId, accounts);
    }
    return accountsByCustomerId;
  }

  /** By due date. */
  getOpenAccounts(customerId) {
    const accounts =
      this.openAccountsByCustomerId.get(customerId) ?? NO_OPEN_ACCOUNTS;
    return accounts.sort((a, b) => compareText(a.dueDate, b.dueDate));
  }

  createCustomer(values) {
    return this.saveCustomer(() => ({
      id: createUuid(),
      erpCode: null,
      erpVersion: null,
      policyId: null,
      creditLimit: null,
      status: 'pending',
      createdBy: this.userId,
      ...values,
    }));
  }

  /** `values` holds the changed fields, and may carry the `erpVersion` that the edit started from. */
  async updateCustomer(id, values) {
    await this.load();
    return this.saveCustomer(() => {
      const customer = this.getCustomer(id);
      if (!customer) {
        throw Object.assign(new Error(`Customer ${id} does not exist`), {
          code: 'not_found',
        });
      }
      // An edit that is not uploaded yet is replaced, so its fields carry over.
      const editedFields = new Set([
        ...(customer.editedFields ?? []),
        ...Object.keys(pickChangedValues(values, customer)),
      ]);
      return {...customer, ...values, editedFields: [...editedFields]};
    });
  }

  saveCustomer(buildCustomer) {
    return this.database.transact(async transaction => {
      const record = markAsLocal(buildCustomer());
      await this.database.enqueueChange(transaction, {
        entity: 'customer',
        op: 'upsert',
        record,
      });
      return record;
    });
  }

  get rejectedCustomers() {
    const {dismissedRejections} = this.database.viewState.value;
    return this.view
      .merge(this.replica.rejectedCustomers.values)
      .filter(customer => customer.syncState === 'rejected')
      .filter(
        customer => !dismissedRejections.includes(getRejectionKey(customer)),
      );
  }

  async dismissRejection(id) {
    const customer = this.view.getRecord(this.replica.rejectedCustomers, id);
    if (customer) {
      await this.database.dismissRejection(getRejectionKey(customer));
    }
  }
}
