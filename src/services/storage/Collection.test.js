import {autorun} from 'mobx';
import {createFakeStorage} from '../../../dev/testing/createFakeStorage';
import {Collection} from './Collection';
import {Database} from './Database';

function createCollection(storage = createFakeStorage()) {
  const database = new Database(storage.openDatabase('test'));
  const onCorruption = jest.fn();
  const collection = new Collection(database, 'stock', onCorruption);
  return {
    storage,
    storedValues: storage.databases.get('test'),
    collection,
    onCorruption,
    write: (records, deletedIds = []) =>
      database.transact(transaction =>
        collection.write(transaction, records, deletedIds),
      ),
    compact: () =>
      database.transact(transaction => collection.compact(transaction)),
  };
}

async function reloadRecords(storage) {
  const {collection} = createCollection(storage);
  await collection.load();
  return collection.values;
}

afterEach(() => jest.restoreAllMocks());

it('replays updates and deletions written while it was not loaded', async () => {
  const {storage, write} = createCollection();
  await write([
    {id: 'a', quantity: 1},
    {id: 'b', quantity: 2},
  ]);

  await write([{id: 'a', quantity: 3}], ['b']);

  expect(await reloadRecords(storage)).toEqual([{id: 'a', quantity: 3}]);
});

it('notifies only the observers of a changed record', async () => {
  const {collection, write} = createCollection();
  await write([{id: 'a'}, {id: 'b'}]);
  await collection.load();
  const observedIds = [];
  const disposers = ['a', 'b'].map(id =>
    autorun(() => observedIds.push(collection.get(id).id)),
  );

  await write([{id: 'b', quantity: 5}]);

  expect(observedIds).toEqual(['a', 'b', 'b']);
  disposers.forEach(dispose => dispose());
});

it('notifies the observer of a record that is loaded later', async () => {
  const {collection, write} = createCollection();
  await write([{id: 'a'}]);
  const observedRecords = [];
  const dispose = autorun(() => observedRecords.push(collection.get('a')));

  await collection.load();

  expect(observedRecords).toEqual([undefined, {id: 'a'}]);
  dispose();
});

it('does not show a write that storage refused', async () => {
  const {storage, collection, write} = createCollection();
  await collection.load();
  storage.setWriteFailing(true);

  await expect(write([{id: 'a'}])).rejects.toMatchObject({
    code: 'storage_error',
  });

  expect(collection.values).toEqual([]);
});

it('keeps every value under 500 KB when records differ in size', async () => {
  const {storage, storedValues, write} = createCollection();
  const largeRecords = Array.from({length: 200}, (_, index) => ({
    id: `${index}`,
    text: '€'.repeat(5000),
  }));

  await write([{id: 'small'}, ...largeRecords]);

  const byteCounts = [...storedValues.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(500000);
  expect(await reloadRecords(storage)).toHaveLength(201);
});

it('compacts repeated updates without being loaded', async () => {
  const {storage, storedValues, write, compact} = createCollection();

  for (let quantity = 1; quantity <= 300; quantity++) {
    await write([{id: 'a', quantity}]);
    await compact();
  }

  expect(storedValues.size).toBeLessThan(30);
  expect(await reloadRecords(storage)).toEqual([{id: 'a', quantity: 300}]);
});

it('does not rewrite the first download when compacting', async () => {
  const {storedValues, write, compact} = createCollection();
  await write(Array.from({length: 2000}, (_, index) => ({id: `${index}`})));

  await compact();

  expect([...storedValues.keys()]).toEqual(['stock#0', 'stock']);
});

it.each([
  ['a truncated chunk', values => values.set('stock#0', '[{"id":')],
  ['a missing chunk', values => values.delete('stock#0')],
  ['a truncated manifest', values => values.set('stock', '{"start')],
])('reports %s and loads as empty', async (_, corrupt) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {storedValues, collection, onCorruption, write} = createCollection();
  await write([{id: 'a'}]);
  corrupt(storedValues);

  await collection.load();

  expect(collection.values).toEqual([]);
  expect(onCorruption).toHaveBeenCalledTimes(1);
});
