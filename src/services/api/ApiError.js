export class ApiError extends Error {
  constructor({code, message = code, params, status = null, cause}) {
    super(message, {cause});
    this.name = 'ApiError';
    this.code = code;
    this.params = params ?? {};
    this.status = status;
  }
}

/** For an answer that is not the API's, such as a proxy's or a captive portal's. */
export function createUnexpectedResponseError({status, config}) {
  return new ApiError({
    code: 'unexpected_response',
    message: `Response ${status} to ${config?.url} does not have the API's format`,
    status,
  });
}

export function convertAxiosError(error) {
  const {response} = error;
  if (!response) {
    return new ApiError({
      code: 'network_error',
      message: error.message,
      cause: error,
    });
  }
  if (typeof response.data?.code !== 'string') {
    return createUnexpectedResponseError(response);
  }
  const {code, message, params} = response.data;
  return new ApiError({code, message, params, status: response.status});
}

/** Returns the body of `response` if `isExpected(body)`, and throws otherwise. */
export function readBody(response, isExpected) {
  if (!response.data || !isExpected(response.data)) {
    throw createUnexpectedResponseError(response);
  }
  return response.data;
}
