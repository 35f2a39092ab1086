import axios from 'axios';
import {convertAxiosError, createUnexpectedResponseError} from './ApiError';

const REQUEST_TIMEOUT_MS = 30000;

// The error body of a binary request is not parsed, so its code is unknown.
const TOKEN_ERROR_CODES = ['invalid_token', 'unexpected_response'];

function rejectNonJsonResponse(response) {
  const isText = typeof response.data === 'string' && response.data !== '';
  if (isText && !response.config?.responseType) {
    throw createUnexpectedResponseError(response);
  }
  return response;
}

/**
 * Creates the axios instance. `credentials` is a `Credentials`. A request with
 * `isAnonymous` in its config carries no token. Failures are `ApiError`s.
 */
export function createApiClient({
  baseUrl,
  httpAdapter,
  credentials,
  getLanguage,
}) {
  const api = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  function addHeaders(config) {
    config.headers.set('Accept-Language', getLanguage());
    if (credentials.tokens && !config.isAnonymous) {
      config.sentTokens = credentials.tokens;
      config.headers.set(
        'Authorization',
        `Bearer ${credentials.tokens.accessToken}`,
      );
    }
    return config;
  }

  async function refreshAndRetry(axiosError) {
    const error = convertAxiosError(axiosError);
    const {config} = axiosError;
    const isTokenError =
      error.status === 401 && TOKEN_ERROR_CODES.includes(error.code);
    if (!isTokenError || !config.sentTokens || config.isRetry) {
      throw error;
    }
    await credentials.refresh(api, config.sentTokens);
    // One user's request must never be repeated with the next user's token.
    if (!credentials.isSameSession(config.sentTokens)) {
      throw error;
    }
    return api.request({...config, isRetry: true});
  }

  api.interceptors.request.use(addHeaders, undefined, {synchronous: true});
  api.interceptors.response.use(rejectNonJsonResponse, refreshAndRetry);
  return api;
}
