import {readBody} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const ANONYMOUS = {isAnonymous: true};

export const hasTokens = body => body.accessToken && body.refreshToken;

/** @returns {Promise<Schemas['AuthResponse']>} */
export async function logIn(api, {email, password}) {
  const response = await api.post('/auth/login', {email, password}, ANONYMOUS);
  return readBody(response, hasTokens);
}

/** @returns {Promise<Schemas['TokenPair']>} */
export async function refreshTokens(api, refreshToken) {
  const response = await api.post('/auth/refresh', {refreshToken}, ANONYMOUS);
  return readBody(response, hasTokens);
}

export async function logOut(api, refreshToken) {
  await api.post('/auth/logout', {refreshToken}, ANONYMOUS);
}
