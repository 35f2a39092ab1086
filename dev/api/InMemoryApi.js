import {match} from 'path-to-regexp';
import {createDemoCompany} from '../data/companies';
import {Database, getPriceTableName} from './Database';
import {HttpError} from './HttpError';
import {InMemoryErp} from './InMemoryErp';
import {loadCompany} from './loadCompany';
import {serializeUser} from './pull';
import {AUTHENTICATED_ROUTES, PUBLIC_ROUTES} from './routes';
import {Sessions} from './Sessions';

function createRoute(signature, handler, isPublic) {
  const [method, pattern] = signature.split(' ');
  return {method, matchPath: match(pattern), handler, isPublic};
}

/**
 * The API's auth and sync routes for one company, in memory. The contract suite
 * keeps it equal to the server. Phones reach it through an InMemoryNetwork.
 */
export class InMemoryApi {
  database = new Database();
  sessions = new Sessions(this.database);
  /** A pushed entry for one of these records gets the `failed` result. */
  failingRecordIds = new Set();
  routes = [
    ...Object.entries(PUBLIC_ROUTES).map(([signature, handler]) =>
      createRoute(signature, handler, true),
    ),
    ...Object.entries(AUTHENTICATED_ROUTES).map(([signature, handler]) =>
      createRoute(signature, handler, false),
    ),
  ];

  constructor({company = createDemoCompany('aurora'), pageSize = 500} = {}) {
    this.pageSize = pageSize;
    loadCompany(this.database, company);
    this.erp = new InMemoryErp(this.database);
  }

  /** Adds or replaces a route, such as 'GET /sellers'. routes.js describes `handler`. */
  setRoute(signature, handler) {
    this.routes.unshift(
      createRoute(signature, handler, signature.includes(' /auth/')),
    );
  }

  setPrice(priceTableId, itemId, price) {
    this.database.save(getPriceTableName(priceTableId), {id: itemId, ...price});
  }

  runWorker() {
    if (!this.erp.isPaused) {
      this.erp.processSubmissions();
    }
  }

  /** Answers `{method, path, query, headers, body}` with `{status, body, contentType}`. */
  async handleRequest(request) {
    try {
      return {status: 200, ...(await this.dispatchRequest(request))};
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  dispatchRequest(request) {
    const route = this.routes.find(
      ({method, matchPath}) =>
        method === request.method && matchPath(request.path),
    );
    if (!route) {
      throw new HttpError(404, 'not_found');
    }
    const user = this.sessions.findUser(
      request.headers.authorization?.replace('Bearer ', ''),
    );
    if (!user && !route.isPublic) {
      throw new HttpError(401, 'invalid_token');
    }
    const {params} = route.matchPath(request.path);
    return route.handler(
      {...request, params, user: user && serializeUser(this.database, user)},
      this,
    );
  }
}
