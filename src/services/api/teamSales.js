import {readBody} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * `params` is `{startDate, endDate, sellerId, status}`.
 * @returns {Promise<Schemas['TeamSalesSummary']>}
 */
export async function getTeamSales(api, params) {
  const response = await api.get('/team/sales', {params});
  return readBody(response, body => Array.isArray(body.days));
}

/**
 * `params` is that of `getTeamSales`, plus the previous page's `cursor`.
 * @returns {Promise<Schemas['TeamOrderPage']>}
 */
export async function getTeamOrders(api, params) {
  const response = await api.get('/team/orders', {params});
  return readBody(response, body => Array.isArray(body.orders));
}
