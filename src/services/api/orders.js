import {readBody} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OrderRecord']>} */
export async function getOrder(api, orderId) {
  const response = await api.get(`/orders/${orderId}`);
  return readBody(response, body => body.id === orderId);
}

/** @returns {Promise<Schemas['CustomerOrder'][]>} other sellers' orders, newest first */
export async function getCustomerOrders(api, customerId) {
  const response = await api.get(`/customers/${customerId}/orders`);
  return readBody(response, body => Array.isArray(body.orders)).orders;
}

/** @returns {Promise<Schemas['MirrorEmailRecord']>} */
export async function sendMirrorEmail(api, {id, orderId, to}, signal) {
  const response = await api.post(
    `/orders/${orderId}/mirror-email`,
    {to},
    {headers: {'Idempotency-Key': id}, signal},
  );
  return readBody(response, body => body.id === id);
}
