import Big from 'big.js';
import {
  MAX_ORDER_TOTAL,
  MAX_QUANTITY,
  PERCENT_DECIMAL_PLACES,
  QUANTITY_DECIMAL_PLACES,
} from './limits';

// Each parser returns `{value}` or `{error}`, where `error` is 'empty',
// 'invalid', 'ambiguous', 'too_many_decimals' or 'too_large'.

const CURRENCY = '(?:[a-z]{0,2}\\$|[€£¥]|brl|usd|eur)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'i');
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// In "1,500" the separator can mark either decimals or thousands.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

function readDecimal(text) {
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  if (ungrouped && /\d/.test(text)) {
    return Big(`${ungrouped[1] || 0}.${ungrouped[2] || 0}`);
  }
  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped) {
    return Big(`${grouped[1].replace(/\D/g, '')}.${grouped[3] || 0}`);
  }
  return null;
}

function parseDecimal(text, {decimalPlaces, maxValue}) {
  if (text === '') {
    return {error: 'empty'};
  }
  const decimal = readDecimal(text);
  if (!decimal) {
    return {error: 'invalid'};
  }
  if (!decimal.round(decimalPlaces).eq(decimal)) {
    return {error: 'too_many_decimals'};
  }
  if (decimal.gt(maxValue)) {
    return {error: 'too_large'};
  }
  return {value: decimal.toFixed()};
}

/** `value` is integer cents. */
export function parsePriceInput(text) {
  const numberText = text.trim().replace(CURRENCY_AFFIX, '').trim();
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    return {error: 'ambiguous'};
  }
  const {value, error} = parseDecimal(numberText, {
    decimalPlaces: 2,
    maxValue: Big(MAX_ORDER_TOTAL).div(100),
  });
  return error ? {error} : {value: Big(value).times(100).toNumber()};
}

/** Returns integer cents, or null when `parsePriceInput` reports an error. */
export function parseMoneyInput(text) {
  return parsePriceInput(text).value ?? null;
}

/** `value` is a decimal string; "0" is valid and means no order line. */
export function parseQuantityInput(text, decimalSeparator) {
  const numberText = text.trim();
  const separator = AMBIGUOUS_NUMBER.exec(numberText)?.[1];
  if (separator && separator !== decimalSeparator) {
    return {error: 'ambiguous'};
  }
  return parseDecimal(numberText, {
    decimalPlaces: QUANTITY_DECIMAL_PLACES,
    maxValue: MAX_QUANTITY,
  });
}

/** `value` is a decimal string; empty `text` is "0". */
export function parsePercentInput(text) {
  return parseDecimal(text.replace(/%\s*$/, '').trim() || '0', {
    decimalPlaces: PERCENT_DECIMAL_PLACES,
    maxValue: 100,
  });
}

/** Formats a decimal string, without grouping, for an editable field. */
export function formatDecimalInput(value, decimalSeparator) {
  return value.replace('.', decimalSeparator);
}

export function formatPriceInput(cents, decimalSeparator) {
  return formatDecimalInput(Big(cents).div(100).toFixed(2), decimalSeparator);
}
