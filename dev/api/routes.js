import {readFileSync} from 'node:fs';
import {findPicture} from '../data/pictures';
import {HttpError} from './HttpError';
import {findOwnOrder} from './orders';
import {
  getStatus,
  pullPage,
  serializeCompany,
  serializeMirrorEmail,
  serializeUser,
} from './pull';
import {pushEntries} from './push';

function signIn({body}, {database, sessions}) {
  const {user, tokens} = sessions.signIn(body);
  return {
    body: {
      ...tokens,
      user: serializeUser(database, user),
      company: serializeCompany(database),
    },
  };
}

function signOut({body}, {sessions}) {
  sessions.signOut(body.refreshToken);
  return {status: 204};
}

function queueMirrorEmail({user, params, headers, body}, api) {
  const {database} = api;
  const order = findOwnOrder(database, user, params.id);
  if (!order) {
    throw new HttpError(404, 'not_found');
  }
  if (order.status === 'draft') {
    throw new HttpError(422, 'order_not_submitted');
  }
  const id = headers['idempotency-key'];
  const mirrorEmail =
    database.get('mirrorEmail', id) ??
    database.save('mirrorEmail', {
      id,
      sellerId: user.id,
      orderId: order.id,
      to: body.to,
      status: 'queued',
      failureCode: null,
      createdAt: new Date().toISOString(),
      sentAt: null,
    });
  api.runWorker();
  return {status: 202, body: serializeMirrorEmail(mirrorEmail)};
}

function getOrder({user, params}, {database}) {
  const order = database.get('order', params.id);
  const isVisibleToManager =
    user.role === 'manager' && order?.status !== 'draft';
  if (!order || !(order.sellerId === user.id || isVisibleToManager)) {
    throw new HttpError(404, 'not_found');
  }
  return {body: order};
}

function listOtherSellersOrders({user, params}, {database}) {
  const orders = database
    .list('order')
    .filter(
      order =>
        order.customerId === params.id &&
        order.sellerId !== user.id &&
        order.status !== 'draft',
    )
    .sort((a, b) => b.submittedAt.localeCompare(a.submittedAt))
    .map(({id, erpNumber, submittedAt, total, status}) => ({
      id,
      erpNumber,
      submittedAt,
      total,
      status,
    }));
  return {body: {orders}};
}

function getMedia({params}) {
  const picture = findPicture(params.key);
  if (!picture) {
    throw new HttpError(404, 'not_found');
  }
  return {body: readFileSync(picture.path), contentType: picture.contentType};
}

// A handler takes `({user, params, query, headers, body}, api)` and returns
// `{status, body, contentType}`, where the defaults are 200 and JSON.
export const PUBLIC_ROUTES = {
  'POST /auth/login': signIn,
  'POST /auth/refresh': ({body}, {sessions}) => ({
    body: sessions.refresh(body.refreshToken),
  }),
  'POST /auth/logout': signOut,
};

export const AUTHENTICATED_ROUTES = {
  'GET /sync/status': ({user}, {database}) => ({
    body: getStatus(database, user),
  }),
  'GET /sync/pull': ({user, query}, {database, pageSize}) => ({
    body: pullPage(database, user, query, pageSize),
  }),
  'POST /sync/push': pushEntries,
  'POST /orders/:id/mirror-email': queueMirrorEmail,
  'GET /orders/:id': getOrder,
  'GET /customers/:id/orders': listOtherSellersOrders,
  'GET /media/:key': getMedia,
};
