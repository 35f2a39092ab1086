import {readBody} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120000;

/** @returns {Schemas['CompanyRecord']} */
function readCompany(response) {
  return readBody(response, body => body.id && body.primaryColor);
}

/** @param {Schemas['BrandColors']} colors */
export async function updateColors(api, colors) {
  return readCompany(await api.put('/company/branding', colors));
}

export async function uploadLogo(api, file) {
  const formData = new FormData();
  formData.append('file', file);
  return readCompany(
    await api.putForm('/company/logo', formData, {timeout: UPLOAD_TIMEOUT_MS}),
  );
}

export async function removeLogo(api) {
  return readCompany(await api.delete('/company/logo'));
}
