import {formatTaxId, isValidTaxId, normalizeTaxId} from './taxId';

it.each([
  '00.123.456/0001-49',
  '12.ABC.345/01DE-35',
  ' 12abc34501de35 ',
  '529.982.247-25',
])('accepts %j', text => {
  expect(isValidTaxId(text)).toBe(true);
});

it.each([
  '12.ABC.345/01DE-36',
  '529.982.247-26',
  '111.111.111-11',
  '00000000000000',
  '123456000149',
  '529A98224725',
  '',
])('refuses %j', text => {
  expect(isValidTaxId(text)).toBe(false);
});

it('keeps leading zeros when it normalizes', () => {
  expect(normalizeTaxId('00.123.456/0001-49')).toBe('00123456000149');
});

it.each([
  ['529', '529'],
  ['5299', '529.9'],
  ['52998224725', '529.982.247-25'],
  ['12a', '12.A'],
  ['00123456000149', '00.123.456/0001-49'],
  ['001234560001499', '00.123.456/0001-499'],
])('formats %j as %j', (text, expected) => {
  expect(formatTaxId(text)).toBe(expected);
});
