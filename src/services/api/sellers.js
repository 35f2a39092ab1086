import {readBody} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const isSeller = body => body.id && body.status;

/** @returns {Promise<Schemas['SellerRecord'][]>} */
export async function getSellers(api) {
  const response = await api.get('/sellers');
  return readBody(response, body => Array.isArray(body.sellers)).sellers;
}

/**
 * Also sends an invited or removed seller a new link.
 * @param {Schemas['SellerInvitation']} invitation
 */
export async function inviteSeller(api, invitation) {
  return readBody(await api.post('/sellers', invitation), isSeller);
}

/** @param {Schemas['SellerUpdate']} values */
export async function updateSeller(api, sellerId, values) {
  return readBody(await api.put(`/sellers/${sellerId}`, values), isSeller);
}

/** Also revokes an invitation. */
export async function removeSeller(api, sellerId) {
  await api.delete(`/sellers/${sellerId}`);
}
