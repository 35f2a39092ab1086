import express from 'express';
import {contractRouter} from './contractRouter';
import {controlRouter} from './controlRouter';
import {ErpAccount, ErpError} from './ErpAccount';

function sendErpError(error, _request, response, next) {
  if (!(error instanceof ErpError)) {
    next(error);
    return;
  }
  response.status(error.status).json({message: error.message});
}

/**
 * The ERP stand-in for any number of companies. `accounts` maps a key to an
 * ErpAccount, whose base URL is /companies/<key>.
 */
export function createErpApp(accounts) {
  function loadAccount(request, _response, next) {
    request.account = accounts.get(request.params.key);
    if (!request.account) {
      throw new ErpError(404, `Account ${request.params.key} does not exist`);
    }
    next();
  }

  const app = express();
  app.use(express.json({limit: '20mb'}));
  app.put('/control/:key', ({params, body}, response) => {
    if (!accounts.has(params.key)) {
      accounts.set(params.key, new ErpAccount(body));
    }
    response.sendStatus(204);
  });
  app.use('/control/:key', loadAccount, controlRouter);
  app.use('/companies/:key', loadAccount, contractRouter);
  app.use(sendErpError);
  return app;
}
