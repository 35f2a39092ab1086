import {calculateLineTotal} from '../../src/domain/pricing';

export function createTestLine(overrides) {
  const line = {
    id: 'line-1',
    itemId: 'item-1',
    itemCode: 'PA-220',
    itemName: 'Wildflower honey 500 g',
    unit: 'jar',
    quantity: '1',
    listUnitPrice: 1000,
    unitPrice: 1000,
    isPriceEdited: false,
    previousUnitPrice: null,
    discountPct: '0',
    ...overrides,
  };
  return {...line, lineTotal: calculateLineTotal(line)};
}

export function createTestOrder(overrides) {
  return {
    id: '08864298-0000-4000-8000-000000000000',
    customerId: 'customer-1',
    customerName: 'Mercado Boa Vista',
    status: 'received',
    submittedAt: '2027-01-10T12:00:00.000Z',
    receivedAt: null,
    closedAt: null,
    notes: '',
    total: 1000,
    lines: [createTestLine()],
    ...overrides,
  };
}
