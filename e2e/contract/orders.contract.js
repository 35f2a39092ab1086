import {v4 as createUuid} from 'uuid';
import {createUpsertEntry} from '../../dev/stack/SellerClient';
import {submitDraft} from '../../src/domain/orderDraft';
import {expect, test} from './fixtures';

async function findOrders(seller, orderId) {
  const {records} = await seller.pull({entity: 'order'});
  return records.filter(order => order.id === orderId);
}

test('gives a submitted order its ERP number', async ({ana}) => {
  const order = ana.createSubmission({quantities: {'PA-101': '120'}});

  await ana.pushRecord('order', order);

  await expect
    .poll(() => findOrders(ana, order.id))
    .toMatchObject([
      {status: 'received', erpNumber: '10520', total: 116400, erpTotal: 116400},
    ]);
});

test('replays the outcome of a repeated entry with the current record', async ({
  ana,
}) => {
  const draft = ana.createDraft();
  const firstEntry = createUpsertEntry('order', {...draft, notes: 'First'});
  await ana.push([
    firstEntry,
    createUpsertEntry('order', {...draft, notes: 'Second'}),
  ]);

  const results = await ana.push([firstEntry]);

  expect(results).toMatchObject([
    {
      id: firstEntry.id,
      status: 'uploaded',
      code: null,
      record: {notes: 'Second'},
    },
  ]);
});

test('stores a rejected order with its lines and the reason', async ({ana}) => {
  const result = await ana.pushRecord(
    'order',
    ana.createSubmission({quantities: {'PA-101': '42'}}),
  );

  expect(result).toMatchObject({
    status: 'rejected',
    code: 'below_minimum_order',
    params: {minOrderTotal: 50000},
    record: {
      status: 'rejected',
      rejectCode: 'below_minimum_order',
      lines: [{quantity: '42'}],
    },
  });
});

test('rejects a total that the rules do not give', async ({ana}) => {
  const result = await ana.pushRecord('order', {
    ...ana.createSubmission(),
    total: 55000,
  });

  expect(result).toMatchObject({
    code: 'total_changed',
    params: {total: 60000},
    record: {total: 55000},
  });
});

test('uploads the entries that follow an invalid one', async ({ana}) => {
  const results = await ana.push([
    createUpsertEntry('order', {id: createUuid(), status: 'submitted'}),
    createUpsertEntry('order', ana.createSubmission()),
  ]);

  expect(results).toMatchObject([
    {status: 'rejected', code: 'invalid_payload', record: null},
    {status: 'uploaded'},
  ]);
});

test('accepts an identical submission under a new entry id', async ({ana}) => {
  const order = ana.createSubmission();
  await ana.pushRecord('order', order);

  const result = await ana.pushRecord('order', order);

  expect(result.status).toBe('uploaded');
});

test('keeps a submitted order when its draft arrives late', async ({ana}) => {
  const draft = ana.createDraft();
  await ana.pushRecord('order', submitDraft(draft, new Date()));

  const result = await ana.pushRecord('order', {...draft, notes: 'Late'});

  expect(result).toMatchObject({
    code: 'order_already_submitted',
    record: {notes: ''},
  });
});

test('refuses to delete a submitted order', async ({ana}) => {
  const order = ana.createSubmission();
  await ana.pushRecord('order', order);

  const result = await ana.deleteDraft(order);

  expect(result).toMatchObject({
    code: 'order_already_submitted',
    record: {id: order.id},
  });
});

test('accepts the submission of a deleted draft', async ({ana}) => {
  const draft = ana.createDraft();
  await ana.pushRecord('order', draft);
  await ana.deleteDraft(draft);

  const result = await ana.pushRecord('order', submitDraft(draft, new Date()));

  expect(result).toMatchObject({status: 'uploaded', record: {total: 60000}});
});

test("refuses an entry for another seller's draft", async ({ana, bruno}) => {
  const draft = ana.createDraft();
  await ana.pushRecord('order', draft);

  const result = await bruno.pushRecord('order', draft);

  expect(result).toMatchObject({
    status: 'rejected',
    code: 'invalid_payload',
    record: null,
  });
});

test('queues one mirror e-mail per idempotency key', async ({ana}) => {
  const order = ana.createSubmission();
  await ana.pushRecord('order', order);
  const headers = {'Idempotency-Key': createUuid()};
  const queueEmail = () =>
    ana.http.post(
      `/orders/${order.id}/mirror-email`,
      {to: 'buyer@shop.example'},
      {headers},
    );

  await queueEmail();
  await queueEmail();

  await expect
    .poll(async () => (await ana.pull({entity: 'mirrorEmail'})).records)
    .toMatchObject([
      {id: headers['Idempotency-Key'], orderId: order.id, status: 'sent'},
    ]);
});

test('rejects a second resend of one rejected order', async ({ana}) => {
  const replacesOrderId = createUuid();
  await ana.pushRecord('order', {...ana.createSubmission(), replacesOrderId});

  const result = await ana.pushRecord('order', {
    ...ana.createSubmission(),
    replacesOrderId,
  });

  expect(result).toMatchObject({
    code: 'order_already_resent',
    record: {status: 'rejected'},
  });
});
