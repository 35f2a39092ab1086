import {expect, test} from './fixtures';

test('reports the latest change of every entity and allowed price table', async ({
  ana,
}) => {
  const {data} = await ana.http.get('/sync/status');

  expect(data).toEqual({
    user: ana.user,
    company: expect.objectContaining({
      name: 'Aurora Foods',
      primaryColor: '#1652F0',
    }),
    stockCheckedAt: expect.any(String),
    entities: {
      item: expect.any(String),
      stock: expect.any(String),
      priceTable: expect.any(String),
      paymentTerm: expect.any(String),
      policy: expect.any(String),
      openAccount: expect.any(String),
      customer: expect.any(String),
      order: expect.any(String),
      mirrorEmail: null,
    },
    prices: {
      [ana.findRecord('priceTable', 'WHOLESALE').id]: expect.any(String),
      [ana.findRecord('priceTable', 'RETAIL').id]: expect.any(String),
    },
  });
});

test('serves only the records changed after the cursor', async ({ana}) => {
  const {cursor} = await ana.pull({entity: 'order'});
  const draft = ana.createDraft();
  await ana.pushRecord('order', draft);

  const {records} = await ana.pull({entity: 'order', since: cursor});

  expect(records).toMatchObject([{id: draft.id}]);
});

test('serves a deleted draft as a tombstone', async ({ana}) => {
  const draft = ana.createDraft();
  await ana.pushRecord('order', draft);
  await ana.deleteDraft(draft);

  const {deletedIds} = await ana.pull({entity: 'order'});

  expect(deletedIds).toEqual([draft.id]);
});

test("serves none of another seller's orders", async ({bruno}) => {
  const {records} = await bruno.pull({entity: 'order'});

  expect(records.map(order => order.erpNumber).sort()).toEqual([
    '10502',
    '10507',
    '10513',
    '10518',
  ]);
});

test('refuses the prices of a table that the seller may not use', async ({
  ana,
}) => {
  const priceTableId = ana.findRecord('priceTable', 'KEY').id;

  const response = await ana.http.get('/sync/pull', {
    params: {entity: 'price', priceTableId},
  });

  expect(response).toMatchObject({
    status: 403,
    data: {code: 'price_table_not_allowed'},
  });
});
