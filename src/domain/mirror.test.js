import {
  createTestLines,
  createTestMirror,
} from '../../dev/testing/mirrorFactories';
import {createTestLine} from '../../dev/testing/orderFactories';

const DRAFT = {status: 'draft', erpNumber: null, submittedAt: null};

it('titles a confirmed order with its ERP number and shows no notice', () => {
  expect(createTestMirror()).toMatchObject({
    title: 'Order #10520',
    fileName: 'Order-10520',
    date: '10 Jan 2027',
    notice: null,
  });
});

it('says that the company has not confirmed a submitted order', () => {
  const mirror = createTestMirror({status: 'submitted', erpNumber: null});

  expect(mirror.notice.text).toBe(
    'Aurora Foods has not confirmed this order yet.',
  );
});

it('shows the total that the ERP confirmed when it differs', () => {
  expect(createTestMirror({erpTotal: 1180}).notice.text).toBe(
    'Aurora Foods confirmed this order at R$11.80.',
  );
});

it('marks a draft as a quote dated today', () => {
  expect(createTestMirror(DRAFT)).toMatchObject({
    title: 'Quote L-123456',
    date: '1 Feb 2027',
  });
});

it('removes accents from the file name', () => {
  const mirror = createTestMirror({...DRAFT, language: 'pt-BR'});

  expect(mirror.fileName).toBe('Orcamento-L-123456');
});

it('shows a line at the sold price, without the list price', () => {
  const line = createTestLine({
    quantity: '1.5',
    unitPrice: 900,
    discountPct: '2.5',
  });

  expect(createTestMirror({lines: [line]}).lines).toEqual([
    {
      id: 'line-1',
      code: 'PA-220',
      name: 'Wildflower honey 500 g',
      quantity: '1.5 jar',
      unitPrice: 'R$9.00',
      discount: '2.5%',
      total: 'R$13.16',
    },
  ]);
});

it('lists the policy discount under the subtotal', () => {
  const mirror = createTestMirror({
    lines: [createTestLine({quantity: '120'})],
    policy: {tierDiscounts: [{minTotal: 100000, pct: '3'}]},
  });

  expect([...mirror.subtotals, mirror.total]).toEqual([
    {label: 'Subtotal', value: 'R$1,200.00'},
    {label: 'Discount (3%)', value: '−R$36.00'},
    {label: 'Total', value: 'R$1,164.00'},
  ]);
});

it('identifies the customer without credit data', () => {
  expect(createTestMirror().customer.details).toEqual([
    'Mercado Boa Vista Ltda',
    '33.444.555/0001-81',
    'Rua das Acácias, 120',
    'Campinas, SP · 13010-000',
  ]);
});

it('keeps the customer name when the customer record is gone', () => {
  expect(createTestMirror({customer: null}).customer).toEqual({
    label: 'Customer',
    name: 'Mercado Boa Vista',
    details: [],
  });
});

it.each([
  ['15 lines', {lines: createTestLines(15)}, true],
  ['16 lines', {lines: createTestLines(16)}, false],
  ['501 characters of notes', {notes: 'a'.repeat(501)}, false],
  ['13 rows of notes', {notes: 'a\n'.repeat(12)}, false],
])(
  'decides whether an order with %s fits in an image',
  (_, order, expected) => {
    expect(createTestMirror(order).fitsInImage).toBe(expected);
  },
);
