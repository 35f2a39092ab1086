import Big from 'big.js';
import {parseQuantityInput} from './numberInput';
import {UNITS} from './pastedOrderVocabulary';
import {normalizeSearchText} from './search';

function findSaleUnit(item) {
  return UNITS.get(normalizeSearchText(item.unit).replace(/\.$/, ''));
}

/** "10 un" can mean ten jars and "10 jars" ten units, but neither ten boxes. */
export function isSoldBy(item, unit) {
  const saleUnit = findSaleUnit(item);
  if (!saleUnit || saleUnit.base === unit.base) {
    return Boolean(saleUnit);
  }
  const bases = [saleUnit.base, unit.base];
  const areSinglePieces = [saleUnit, unit].every(
    ({isMeasure, isMultipack}) => !isMeasure && !isMultipack,
  );
  return areSinglePieces && bases.includes('unit');
}

function divideQuantity(quantity, divisor) {
  return parseQuantityInput(Big(quantity).div(divisor).toFixed(), '.').value;
}

function isWhole(quantity) {
  return quantity !== undefined && !quantity.includes('.');
}

/** "10 kg" of an item named "Rice 5 kg" suggests 2. */
function suggestPackCount({quantity, unit}, nameTerms) {
  const size = nameTerms.find(
    term => term.kind === 'size' && term.unit.base === unit.base,
  );
  const packCount = size?.baseAmount
    ? divideQuantity(quantity, size.baseAmount)
    : undefined;
  return isWhole(packCount) ? packCount : '1';
}

/**
 * Converts a reading's quantity to the item's unit of sale. With a `doubt`
 * ('quantity' or 'unit'), the returned `quantity` is only a suggestion.
 */
export function convertQuantity(reading, item, nameTerms) {
  const {unit} = reading;
  if (reading.quantity === null) {
    return {quantity: '1', doubt: 'quantity'};
  }
  // In "2 sacos de lixo" the unit word is the start of the name.
  const isNameStart = unit && nameTerms[0]?.key === unit.base;
  if (unit && !isNameStart && !isSoldBy(item, unit)) {
    const quantity = unit.isMeasure
      ? suggestPackCount(reading, nameTerms)
      : reading.quantity;
    return {quantity, doubt: 'unit'};
  }
  const saleUnit = findSaleUnit(item);
  const divisor = unit ? (saleUnit?.factor ?? 1) : 1;
  const quantity = divideQuantity(reading.quantity, divisor);
  const isValid = saleUnit?.isMeasure ? Boolean(quantity) : isWhole(quantity);
  return {
    quantity: quantity ?? '1',
    doubt: isValid && !reading.isDoubtful ? null : 'quantity',
  };
}
