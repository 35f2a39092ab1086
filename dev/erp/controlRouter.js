import {Router} from 'express';

/** Changes an account as the ERP's own users, or its failures, would. */
export const controlRouter = Router();

controlRouter.get('/behavior', ({account}, response) => {
  response.json(account.behavior);
});

controlRouter.put('/behavior', ({account, body}, response) => {
  account.setBehavior(body);
  response.json(account.behavior);
});

controlRouter.get('/requests', ({account}, response) => {
  response.json(account.requests);
});

controlRouter.get('/customers', ({account}, response) => {
  response.json(account.feeds.customers);
});

controlRouter.patch('/customers/:code', ({account, params, body}, response) => {
  response.json(account.updateCustomer(params.code, body));
});

controlRouter.patch(
  '/prices/:priceTableCode/:itemCode',
  ({account, params, body}, response) => {
    response.json(
      account.updatePrice(params.priceTableCode, params.itemCode, body),
    );
  },
);

controlRouter.patch(
  '/stock/:itemCode',
  async ({account, params, body}, response) => {
    response.json(await account.updateStock(params.itemCode, body.quantity));
  },
);

controlRouter.get('/orders', ({account}, response) => {
  response.json(account.orders);
});

controlRouter.patch('/orders/:number', ({account, params, body}, response) => {
  response.json(account.closeOrder(params.number, body.status));
});
