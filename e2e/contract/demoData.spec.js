import {createDemoCompany} from '../../dev/data/companies';
import {
  createInMemoryBackend,
  createServerBackend,
  expect,
  test,
} from './fixtures';

const ENTITIES = [
  'item',
  'stock',
  'priceTable',
  'paymentTerm',
  'policy',
  'openAccount',
  'customer',
  'order',
];
// Each API chooses its own ids, media keys and timestamps.
const GENERATED_FIELD = /^(id|createdBy|.+Ids?|photoKeys|.+At)$/;

function maskValue(field, value) {
  if (!GENERATED_FIELD.test(field) || field === 'taxId' || value === null) {
    return value;
  }
  return Array.isArray(value) ? value.length : typeof value;
}

function sortKeys(record) {
  return Object.fromEntries(Object.entries(record).sort());
}

function maskRecords(records) {
  const maskedRecords = JSON.parse(JSON.stringify(records, maskValue)).map(
    sortKeys,
  );
  const getSortKey = ({lines, ...record}) => JSON.stringify(record);
  return maskedRecords.sort((a, b) =>
    getSortKey(a).localeCompare(getSortKey(b)),
  );
}

async function pullEverything(backend) {
  const ana = await backend.signIn('ana');
  const recordsByEntity = {price: maskRecords(ana.records.price)};
  for (const entity of ENTITIES) {
    recordsByEntity[entity] = maskRecords((await ana.pull({entity})).records);
  }
  return recordsByEntity;
}

test('the in-memory API and the server serve the same demo records', async ({
  stack,
}) => {
  const company = createDemoCompany('aurora');

  const inMemoryRecords = await pullEverything(createInMemoryBackend(company));
  const serverRecords = await pullEverything(
    await createServerBackend(stack, company),
  );

  expect(inMemoryRecords).toEqual(serverRecords);
});
