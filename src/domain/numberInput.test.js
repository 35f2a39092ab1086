import fc from 'fast-check';
import {MAX_ORDER_TOTAL} from './limits';
import {
  formatPriceInput,
  parseMoneyInput,
  parsePercentInput,
  parsePriceInput,
  parseQuantityInput,
} from './numberInput';

describe('price input', () => {
  it.each([
    ['7,45', 745],
    ['7.45', 745],
    ['7', 700],
    ['7,', 700],
    [',5', 50],
    ['0,500', 50],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1.234.567', 123456700],
    [' R$\u00a01.500,00 ', 150000],
    ['$9.90', 990],
    ['9,90 €', 990],
    ['BRL 12', 1200],
  ])('reads %j as %i cents', (text, expected) => {
    expect(parseMoneyInput(text)).toBe(expected);
  });

  it.each([
    ['', 'empty'],
    ['1,500', 'ambiguous'],
    ['R$ 1.500', 'ambiguous'],
    ['1,2,3', 'invalid'],
    ['1.23,45', 'invalid'],
    ['1 2', 'invalid'],
    ['-5', 'invalid'],
    ['1e3', 'invalid'],
    ['.', 'invalid'],
    ['0.125', 'too_many_decimals'],
    ['1000000000', 'too_large'],
  ])('refuses %j as %s', (text, error) => {
    expect(parsePriceInput(text)).toEqual({error});
  });

  it('returns null from parseMoneyInput for invalid text', () => {
    expect(parseMoneyInput('1,2,3')).toBeNull();
  });

  it('reads back every price that it formats', () => {
    const property = fc.property(
      fc.integer({min: 0, max: MAX_ORDER_TOTAL}),
      fc.constantFrom('.', ','),
      (cents, separator) => {
        expect(parseMoneyInput(formatPriceInput(cents, separator))).toBe(cents);
      },
    );

    fc.assert(property, {seed: 1});
  });
});

describe('quantity input', () => {
  it.each([
    ['0,5', '.', '0.5'],
    ['2.50', ',', '2.5'],
    ['1.500', '.', '1.5'],
    ['1,500', ',', '1.5'],
    ['0,250', '.', '0.25'],
    ['007', '.', '7'],
    ['1.000.000', ',', '1000000'],
  ])('reads %j with separator %j as %s', (text, separator, value) => {
    expect(parseQuantityInput(text, separator)).toEqual({value});
  });

  it.each([
    ['1,500', '.', 'ambiguous'],
    ['1.500', ',', 'ambiguous'],
    ['0.0001', '.', 'too_many_decimals'],
    ['1000001', '.', 'too_large'],
    ['ten', '.', 'invalid'],
  ])('refuses %j with separator %j as %s', (text, separator, error) => {
    expect(parseQuantityInput(text, separator)).toEqual({error});
  });
});

describe('percent input', () => {
  it.each([
    ['', '0'],
    ['2,5', '2.5'],
    ['5 %', '5'],
  ])('reads %j as %s', (text, value) => {
    expect(parsePercentInput(text)).toEqual({value});
  });

  it('refuses more than 100', () => {
    expect(parsePercentInput('101')).toEqual({error: 'too_large'});
  });
});
