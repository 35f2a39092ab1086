import {readBody} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SyncStatus']>} */
export async function getSyncStatus(api, signal) {
  const response = await api.get('/sync/status', {signal});
  return readBody(response, body => body.user && body.entities && body.prices);
}

/**
 * `params` is `{entity, since, priceTableId}`.
 * @returns {Promise<import('./schema').paths['/sync/pull']['get']['responses'][200]['content']['application/json']>}
 */
export async function pullPage(api, params, signal) {
  const response = await api.get('/sync/pull', {params, signal});
  return readBody(
    response,
    body => Array.isArray(body.records) && typeof body.cursor === 'string',
  );
}

/**
 * @param {Schemas['PushEntry'][]} entries
 * @returns {Promise<Schemas['PushResult'][]>} one for each entry, in the same order
 */
export async function pushEntries(api, entries, signal) {
  const response = await api.post('/sync/push', {entries}, {signal});
  const findResult = (body, {id}) =>
    body.results.find(result => result.id === id);
  const body = readBody(
    response,
    data =>
      Array.isArray(data.results) &&
      entries.every(entry => findResult(data, entry)),
  );
  return entries.map(entry => findResult(body, entry));
}
