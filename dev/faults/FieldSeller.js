import {setTimeout as delay} from 'node:timers/promises';
import {isAxiosError} from 'axios';
import {cnpj} from 'cpf-cnpj-validator';
import {createUpsertEntry} from '../stack/SellerClient';

const RETRY_DELAY_MS = 500;
const MAX_ATTEMPT_COUNT = 400;
// This share of successful responses is dropped, as on a weak connection.
const LOST_RESPONSE_PERIOD = 10;

function isTransientError(error) {
  return (
    isAxiosError(error) && (!error.response || error.response.status >= 500)
  );
}

/** A phone's part of the protocol: repeat each entry until it has a result, and pull by cursor. */
export class FieldSeller {
  submittedOrders = [];
  pulledOrders = new Map();
  retryCount = 0;

  constructor(client, index) {
    Object.assign(this, {client, index});
    this.newCustomer = client.createCustomer({
      legalName: `Shop ${index}`,
      taxId: cnpj.generate(),
    });
  }

  /** `sendRequest` resolves to false when it must be repeated. */
  async repeatUntilDone(sendRequest) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      try {
        if (await sendRequest(attempt)) {
          return;
        }
      } catch (error) {
        if (!isTransientError(error)) {
          throw error;
        }
      }
      this.retryCount += 1;
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(
      `Seller ${this.index} got no result in ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  /** Each seller registers one customer, in a round of its own, and sells to it at once. */
  createEntries(round, roundCount) {
    const isRegistering = round === this.index % roundCount;
    const order = this.client.createSubmission({
      customer: isRegistering ? this.newCustomer : undefined,
      quantities: {
        'PA-101': String(50 + round * 10),
        'DA-104': `1.${this.index}1`,
      },
    });
    this.submittedOrders.push(order);
    const orderEntry = createUpsertEntry('order', order);
    return isRegistering
      ? [createUpsertEntry('customer', this.newCustomer), orderEntry]
      : [orderEntry];
  }

  async submitOrder(round, roundCount) {
    const entries = this.createEntries(round, roundCount);
    const isFirstResponseLost =
      (round + this.index) % LOST_RESPONSE_PERIOD === 0;
    await this.repeatUntilDone(async attempt => {
      const results = await this.client.push(entries);
      const rejection = results.find(result => result.status === 'rejected');
      if (rejection) {
        throw new Error(
          `A valid entry was rejected with code ${rejection.code}`,
        );
      }
      return (
        results.every(result => result.status === 'uploaded') &&
        !(isFirstResponseLost && attempt === 0)
      );
    });
  }

  async pullOrders() {
    await this.repeatUntilDone(async () => {
      const {records, cursor} = await this.client.pull({
        entity: 'order',
        since: this.cursor,
      });
      records.forEach(order => this.pulledOrders.set(order.id, order));
      this.cursor = cursor;
      return true;
    });
  }

  hasEveryErpNumber() {
    return this.submittedOrders.every(
      order => this.pulledOrders.get(order.id)?.erpNumber,
    );
  }
}
