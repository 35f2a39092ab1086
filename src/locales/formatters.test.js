import {createFormatters} from './formatters';

const en = createFormatters({language: 'en', currency: 'BRL'});
const ptBR = createFormatters({language: 'pt-BR', currency: 'BRL'});

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 2, 12, 9, 0)}));
afterEach(() => jest.useRealTimers());

it.each([
  ['formatMoney', 116400, 'R$1,164.00', 'R$\u00a01.164,00'],
  ['formatAmount', 99999999999, '999,999,999.99', '999.999.999,99'],
  ['formatAmountInput', 123456, '1234.56', '1234,56'],
  ['formatQuantity', '1234.125', '1,234.125', '1.234,125'],
  ['formatPercent', '2.5', '2.5%', '2,5%'],
  ['formatDate', '2027-02-01', '1 Feb 2027', '1 fev 2027'],
  ['formatShortDate', '2027-02-01', '1 Feb', '1 fev'],
  ['formatShortDate', '2026-12-28', '28 Dec 2026', '28 dez 2026'],
  ['formatRelativeDay', '2027-03-11', 'Yesterday', 'Ontem'],
  ['formatWeekday', '2027-03-13', 'Sat', 'sáb'],
  ['formatRecentTime', '2027-03-12T11:05:00Z', '8:05', '8:05'],
])('%s formats %p', (formatterName, value, expectedEn, expectedPtBR) => {
  expect([en[formatterName](value), ptBR[formatterName](value)]).toEqual([
    expectedEn,
    expectedPtBR,
  ]);
});

it('takes the day from the phone’s time zone, not from UTC', () => {
  expect(en.formatDateTime('2027-03-11T01:30:00Z')).toBe('10 Mar, 22:30');
});

it('exposes the decimal separator and the currency symbol', () => {
  expect(ptBR).toMatchObject({decimalSeparator: ',', currencySymbol: 'R$'});
});
