import {selectCurrentOrders} from './projections';

function createSummary(id, status, date) {
  const timestamp = `${date}T12:00:00Z`;
  return {
    id,
    status,
    createdAt: timestamp,
    submittedAt: timestamp,
    updatedAt: timestamp,
  };
}

const SUMMARIES = [
  createSummary('old draft', 'draft', '2026-01-05'),
  createSummary('old rejection', 'rejected', '2026-02-01'),
  createSummary('recent rejection', 'rejected', '2026-02-20'),
  createSummary('old order', 'invoiced', '2026-03-01'),
  createSummary('recent order', 'received', '2026-03-10'),
];

afterEach(() => jest.useRealTimers());

it.each([
  ['is right', '2026-03-10T15:00:00Z'],
  ['is a year ahead', '2027-03-10T15:00:00Z'],
])('selects drafts and recent orders when the clock %s', (_, now) => {
  jest.useFakeTimers({now: new Date(now)});

  const ids = selectCurrentOrders(SUMMARIES).map(({id}) => id);

  expect(ids).toEqual(['old draft', 'recent rejection', 'recent order']);
});
