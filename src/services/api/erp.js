import {readBody} from './ApiError';

/** @returns {import('./schema').components['schemas']['ErpStatus']} */
function readErpStatus(response) {
  return readBody(response, body => Array.isArray(body.waitingOrders));
}

export async function getErpStatus(api) {
  return readErpStatus(await api.get('/company/erp'));
}

export async function startErpImport(api) {
  return readErpStatus(await api.post('/company/erp/import'));
}
