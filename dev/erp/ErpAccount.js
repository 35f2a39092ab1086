import {createHmac} from 'node:crypto';

export const ERP_TOKEN = 'erp-stand-in-token';
export const ERP_WEBHOOK_SECRET = 'erp-stand-in-webhook-secret';

const FIRST_ORDER_NUMBER = 10520;

const DEFAULT_BEHAVIOR = {
  mode: 'normal',
  delayMs: 5000,
  rejectMessage: 'Credit limit exceeded',
};

/** A response with an error status and the contract's `{message}` body. */
export class ErpError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

function findRecord(records, values) {
  const record = records.find(candidate => hasValues(candidate, values));
  if (!record) {
    throw new ErpError(404, `No record matches ${JSON.stringify(values)}`);
  }
  return record;
}

function hasValues(record, values) {
  return Object.entries(values).every(
    ([field, value]) => record[field] === value,
  );
}

function updateVersion(customer, changes) {
  return Object.assign(customer, changes, {
    version: String(Number(customer.version) + 1),
  });
}

/** One company's records in the ERP stand-in. */
export class ErpAccount {
  behavior = DEFAULT_BEHAVIOR;
  requests = [];

  /** `history` has the orders that predate the stand-in; `orders` those it took. */
  constructor({name, feeds, webhookUrl = null, history = [], orders = []}) {
    Object.assign(
      this,
      structuredClone({name, feeds, webhookUrl, history, orders}),
    );
  }

  toJSON() {
    const {name, feeds, webhookUrl, history, orders} = this;
    return {name, feeds, webhookUrl, history, orders};
  }

  setBehavior(behavior) {
    this.behavior = {...DEFAULT_BEHAVIOR, ...behavior};
  }

  listAllOrders() {
    return [...this.history, ...this.orders];
  }

  checkRejection() {
    if (this.behavior.mode === 'reject') {
      throw new ErpError(422, this.behavior.rejectMessage);
    }
  }

  createCustomer(id, values) {
    const {customers} = this.feeds;
    const existingCustomer = customers.find(customer => customer.id === id);
    if (existingCustomer) {
      return existingCustomer;
    }
    this.checkRejection();
    const code = `C-${String(customers.length + 1).padStart(3, '0')}`;
    customers.push({
      ...values,
      id,
      code,
      version: '1',
      policyCode: null,
      creditLimit: null,
      isBlocked: false,
    });
    return customers.at(-1);
  }

  editCustomer(code, baseVersion, values) {
    const customer = this.feeds.customers.find(record => record.code === code);
    if (!customer) {
      throw new ErpError(422, `Customer ${code} does not exist`);
    }
    if (hasValues(customer, values)) {
      return customer;
    }
    if (baseVersion !== customer.version) {
      throw new ErpError(409, 'The customer was changed in the ERP');
    }
    this.checkRejection();
    return updateVersion(customer, values);
  }

  createOrder(id, values) {
    const existingOrder = this.listAllOrders().find(order => order.id === id);
    if (existingOrder) {
      return existingOrder;
    }
    this.checkRejection();
    const customer = this.feeds.customers.find(
      ({code}) => code === values.customerCode,
    );
    if (!customer || customer.isBlocked) {
      throw new ErpError(422, 'The customer cannot place orders');
    }
    const number = String(FIRST_ORDER_NUMBER + this.orders.length);
    this.orders.push({
      ...values,
      id,
      number,
      status: 'received',
      receivedAt: new Date().toISOString(),
      closedAt: null,
    });
    return this.orders.at(-1);
  }

  updateCustomer(code, changes) {
    return updateVersion(findRecord(this.feeds.customers, {code}), changes);
  }

  updatePrice(priceTableCode, itemCode, changes) {
    return Object.assign(
      findRecord(this.feeds.prices, {priceTableCode, itemCode}),
      changes,
    );
  }

  closeOrder(number, status) {
    return Object.assign(findRecord(this.listAllOrders(), {number}), {
      status,
      closedAt: new Date().toISOString(),
    });
  }

  async updateStock(itemCode, quantity) {
    const stock = Object.assign(findRecord(this.feeds.stock, {itemCode}), {
      quantity,
    });
    if (this.webhookUrl) {
      await this.sendWebhook({itemCodes: [itemCode]});
    }
    return stock;
  }

  async sendWebhook(payload) {
    const body = JSON.stringify(payload);
    const timestamp = Math.floor(Date.now() / 1000);
    const signature = createHmac('sha256', ERP_WEBHOOK_SECRET)
      .update(`${timestamp}.${body}`)
      .digest('hex');
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Mascate-Timestamp': String(timestamp),
        'X-Mascate-Signature': `sha256=${signature}`,
      },
      body,
    });
    if (!response.ok) {
      throw new ErpError(502, `The webhook answered ${response.status}`);
    }
  }
}
