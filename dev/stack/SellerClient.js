import {v4 as createUuid} from 'uuid';
import {findCustomerPolicy} from '../../src/domain/customer';
import {
  createDraft,
  priceDraft,
  submitDraft,
} from '../../src/domain/orderDraft';
import {createOrderLine} from '../../src/domain/orderLine';

const MASTER_ENTITIES = [
  'item',
  'customer',
  'priceTable',
  'paymentTerm',
  'policy',
];

export function createUpsertEntry(entity, record) {
  return {
    id: createUuid(),
    entity,
    recordId: record.id,
    op: 'upsert',
    payload: record,
  };
}

/** A signed-in seller who speaks the sync protocol directly, without the app. */
export class SellerClient {
  records = {};

  /** `http` is an axios instance for the API, which becomes this seller's. */
  static async signIn(http, {email, password}) {
    const {data} = await http.post('/auth/login', {email, password});
    const client = new SellerClient(http, data);
    await client.loadMasterData();
    return client;
  }

  constructor(http, {accessToken, refreshToken, user}) {
    Object.assign(this, {http, refreshToken, user});
    http.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  }

  async loadMasterData() {
    for (const entity of MASTER_ENTITIES) {
      this.records[entity] = (await this.pull({entity})).records;
    }
    const priceTableId = this.findRecord('priceTable', 'WHOLESALE').id;
    this.records.price = (
      await this.pull({entity: 'price', priceTableId})
    ).records;
  }

  findRecord(entity, erpCode) {
    return this.records[entity].find(record => record.erpCode === erpCode);
  }

  /** Follows every page after `params.since`. */
  async pull(params) {
    const result = {records: [], deletedIds: [], cursor: params.since};
    let hasMore = true;
    while (hasMore) {
      const {data} = await this.http.get('/sync/pull', {
        params: {...params, since: result.cursor},
      });
      result.records.push(...data.records);
      result.deletedIds.push(...data.deletedIds);
      ({cursor: result.cursor, hasMore} = data);
    }
    return result;
  }

  async push(entries) {
    const {data} = await this.http.post('/sync/push', {entries});
    return data.results;
  }

  async pushRecord(entity, record) {
    const [result] = await this.push([createUpsertEntry(entity, record)]);
    return result;
  }

  async deleteDraft({id}) {
    const [result] = await this.push([
      {
        id: createUuid(),
        entity: 'order',
        recordId: id,
        op: 'delete',
        payload: null,
      },
    ]);
    return result;
  }

  /** A draft on the Wholesale table. `quantities` maps item codes to quantities. */
  createDraft({
    customer = this.findRecord('customer', 'C-001'),
    quantities = {'PA-101': '60'},
  } = {}) {
    const getPrice = itemId =>
      this.records.price.find(price => price.id === itemId);
    const lines = Object.entries(quantities).map(([itemCode, quantity]) => {
      const item = this.findRecord('item', itemCode);
      return createOrderLine({
        item,
        listUnitPrice: getPrice(item.id).unitPrice,
        quantity,
      });
    });
    const draft = createDraft({
      seller: this.user,
      customer,
      priceTable: this.findRecord('priceTable', 'WHOLESALE'),
      paymentTerm: this.findRecord('paymentTerm', '30'),
      now: new Date(),
    });
    return priceDraft(
      {...draft, lines},
      {getPrice, policy: findCustomerPolicy(customer, this.records.policy)},
    );
  }

  createSubmission(options) {
    return submitDraft(this.createDraft(options), new Date());
  }

  createCustomer(values) {
    return {
      id: createUuid(),
      legalName: 'Mercearia Nova Ltda',
      taxId: '48291736000192',
      priceTableId: this.findRecord('priceTable', 'WHOLESALE').id,
      erpVersion: null,
      ...values,
    };
  }
}
