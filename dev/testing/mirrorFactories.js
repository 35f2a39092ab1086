import {buildMirror} from '../../src/domain/mirror';
import {calculateOrderTotals} from '../../src/domain/pricing';
import {createFormatters} from '../../src/locales/formatters';
import {i18n} from '../../src/locales/i18n';
import {createTestLine, createTestOrder} from './orderFactories';

const TEST_CUSTOMER = {
  legalName: 'Mercado Boa Vista Ltda',
  taxId: '33444555000181',
  phone: '(19) 99999-0000',
  street: 'Rua das Acácias',
  number: '120',
  city: 'Campinas',
  state: 'SP',
  postalCode: '13010000',
  creditLimit: 500000,
};

export function createTestLines(lineCount) {
  return Array.from({length: lineCount}, (_, index) =>
    createTestLine({id: `line-${index}`, itemName: `Product ${index + 1}`}),
  );
}

export function createTestMirror({
  lines = [createTestLine()],
  policy,
  customer = TEST_CUSTOMER,
  companyName = 'Aurora Foods',
  language = 'en',
  ...orderFields
} = {}) {
  return buildMirror({
    order: createTestOrder({
      erpNumber: '10520',
      erpTotal: null,
      sellerName: 'Ana Ribeiro',
      paymentTermLabel: '30/60 days',
      lines,
      ...calculateOrderTotals(lines, policy),
      ...orderFields,
    }),
    customer,
    company: {name: companyName},
    now: new Date('2027-02-01T12:00:00Z'),
    t: i18n.getFixedT(language, 'mirror'),
    formatters: createFormatters({language, currency: 'BRL'}),
  });
}
