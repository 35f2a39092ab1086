import {HttpError} from '../api/HttpError';

/** A route handler that answers with `body`. */
export function respondWith(body) {
  return jest.fn(() => ({body}));
}

/** A route handler that answers with the API's error `code`. */
export function refuseWith(status, code) {
  return jest.fn(() => {
    throw new HttpError(status, code);
  });
}
