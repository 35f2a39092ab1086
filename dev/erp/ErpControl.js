import axios from 'axios';
import {ERP_TOKEN, ERP_WEBHOOK_SECRET} from './ErpAccount';

function createHistory(orders) {
  return orders
    .filter(order => order.erpNumber)
    .map(({id, erpNumber, status, total, receivedAt, closedAt}) => ({
      id,
      number: erpNumber,
      status,
      total,
      receivedAt,
      closedAt,
    }));
}

/** Client of the ERP stand-in's control routes for one account. */
export class ErpControl {
  constructor(erpUrl, accountKey) {
    this.client = axios.create({
      baseURL: `${erpUrl}/control/${accountKey}`,
      proxy: false,
    });
    this.client.interceptors.response.use(response => response.data);
    this.connection = {
      url: `${erpUrl}/companies/${accountKey}`,
      token: ERP_TOKEN,
      webhookSecret: ERP_WEBHOOK_SECRET,
    };
  }

  /** Loads a company from dev/data, unless the account exists. */
  createAccount({name, feeds, orders}, webhookUrl) {
    return this.client.put('', {
      name,
      feeds,
      webhookUrl,
      history: createHistory(orders),
    });
  }

  /** `mode` is 'normal', 'delay' (`delayMs`), 'fail', 'reject' (`rejectMessage`) or 'timeout'. */
  setBehavior(behavior) {
    return this.client.put('/behavior', behavior);
  }

  updateCustomer(code, changes) {
    return this.client.patch(`/customers/${code}`, changes);
  }

  setPrice(priceTableCode, itemCode, price) {
    return this.client.patch(`/prices/${priceTableCode}/${itemCode}`, price);
  }

  setStock(itemCode, quantity) {
    return this.client.patch(`/stock/${itemCode}`, {quantity});
  }

  setOrderStatus(number, status) {
    return this.client.patch(`/orders/${number}`, {status});
  }

  listOrders() {
    return this.client.get('/orders');
  }
}
