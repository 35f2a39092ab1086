/** An error response with the API's `{code, message, params}` body. */
export class HttpError extends Error {
  constructor(status, code) {
    super(`Request failed with status ${status}, code ${code}`);
    this.response = {status, body: {code, message: this.message, params: {}}};
  }
}
