import {readBody} from './ApiError';
import {ANONYMOUS, hasTokens} from './auth';

/** @typedef {import('./schema').components['schemas']} Schemas */

const hasOwner = body => body.email && body.companyName;

/** @returns {Promise<Schemas['LinkOwner']>} */
export async function checkInvitation(api, token) {
  const response = await api.post('/auth/invite/check', {token}, ANONYMOUS);
  return readBody(response, hasOwner);
}

/**
 * @param {Schemas['SetPasswordRequest']} request
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export async function acceptInvitation(api, request) {
  const response = await api.post('/auth/invite/accept', request, ANONYMOUS);
  return readBody(response, hasTokens);
}

export async function requestPasswordReset(api, email) {
  await api.post('/auth/password/forgot', {email}, ANONYMOUS);
}

/** @returns {Promise<Schemas['LinkOwner']>} */
export async function checkPasswordReset(api, token) {
  const response = await api.post(
    '/auth/password/reset/check',
    {token},
    ANONYMOUS,
  );
  return readBody(response, hasOwner);
}

/**
 * @param {Schemas['SetPasswordRequest']} request
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export async function resetPassword(api, request) {
  const response = await api.post('/auth/password/reset', request, ANONYMOUS);
  return readBody(response, hasTokens);
}

/** @param {Schemas['ChangePasswordRequest']} request */
export async function changePassword(api, request) {
  await api.post('/auth/password/change', request);
}
