import {Buffer} from 'node:buffer';
import axios, {AxiosError, CanceledError} from 'axios';
import {HttpError} from './HttpError';
import {ABNORMAL_CLOSURE, InMemoryWebSocket} from './InMemoryWebSocket';

const HTML_PAGE = {
  body: '<html><body>Sign in to this network</body></html>',
  contentType: 'text/html',
};

// Answers that come from somewhere between the phone and the API's routes.
const FAULT_RESPONSES = {
  serverError: new HttpError(500, 'internal_error').response,
  captivePortal: {status: 200, ...HTML_PAGE},
  proxyUnauthorized: {status: 401, ...HTML_PAGE},
};

function parseRequest(config) {
  const url = new URL(axios.getUri(config));
  const headerEntries = Object.entries(config.headers.toJSON()).map(
    ([name, value]) => [name.toLowerCase(), value],
  );
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(headerEntries),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function settleResponse(config, {status, body, contentType}) {
  const content = contentType ? body : (JSON.stringify(body) ?? '');
  const response = {
    config,
    status,
    headers: {'content-type': contentType ?? 'application/json'},
    data:
      config.responseType === 'arraybuffer'
        ? Uint8Array.from(Buffer.from(content)).buffer
        : content,
  };
  if (config.validateStatus && !config.validateStatus(status)) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      {},
      response,
    );
  }
  return response;
}

/** One phone's connection to an InMemoryApi, usable as the app's `services.network`. */
export class InMemoryNetwork {
  isOnline = true;
  delayMs = 0;
  /** Every request that left the phone, as `{method, path, query, headers, body}`. */
  requests = [];
  sockets = [];
  /**
   * Returns a request's fault, or a promise of it: 'lostRequest', 'lostResponse',
   * a key of FAULT_RESPONSES, or undefined for none.
   */
  selectFault = _request => undefined;

  constructor(api) {
    this.api = api;
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.sockets.splice(0).forEach(socket => socket.close(ABNORMAL_CLOSURE));
    }
  }

  createWebSocket = () => {
    const socket = new InMemoryWebSocket(this.api, this.isOnline);
    this.sockets.push(socket);
    return socket;
  };

  httpAdapter = async config => {
    const response = this.isOnline
      ? await this.sendRequest(parseRequest(config))
      : null;
    if (config.signal?.aborted) {
      throw new CanceledError(undefined, config);
    }
    if (!response || !this.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    return settleResponse(config, response);
  };

  /** Resolves to null when no response arrives. */
  async sendRequest(request) {
    this.requests.push(request);
    const fault = await this.selectFault(request);
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    if (fault === 'lostRequest') {
      return null;
    }
    const response =
      FAULT_RESPONSES[fault] ?? (await this.api.handleRequest(request));
    return fault === 'lostResponse' ? null : response;
  }
}
