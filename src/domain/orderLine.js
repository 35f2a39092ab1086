import {v4 as createUuid} from 'uuid';
import {calculateLineTotal} from './pricing';

function updateLine(line, changes) {
  const updatedLine = {...line, ...changes};
  return {...updatedLine, lineTotal: calculateLineTotal(updatedLine)};
}

export function createOrderLine({item, listUnitPrice, quantity}) {
  return updateLine({
    id: createUuid(),
    itemId: item.id,
    itemCode: item.erpCode,
    itemName: item.name,
    unit: item.unit,
    quantity,
    listUnitPrice,
    unitPrice: listUnitPrice,
    isPriceEdited: false,
    previousUnitPrice: null,
    discountPct: '0',
  });
}

export function setLineQuantity(line, quantity) {
  return updateLine(line, {quantity});
}

export function setLineDiscount(line, discountPct) {
  return updateLine(line, {discountPct});
}

/** Entering the list price makes the line follow the list price again. */
export function setLineUnitPrice(line, unitPrice) {
  if (unitPrice === line.unitPrice) {
    return line;
  }
  return updateLine(line, {
    unitPrice,
    isPriceEdited: unitPrice !== line.listUnitPrice,
    previousUnitPrice: null,
  });
}

/**
 * An edited unit price is kept. An unedited one follows `listUnitPrice`, and
 * `previousUnitPrice` records the price that the seller saw first.
 */
export function applyListPrice(line, listUnitPrice) {
  if (listUnitPrice === line.listUnitPrice) {
    return line;
  }
  if (line.isPriceEdited) {
    return {...line, listUnitPrice};
  }
  const firstUnitPrice = line.previousUnitPrice ?? line.unitPrice;
  return updateLine(line, {
    listUnitPrice,
    unitPrice: listUnitPrice,
    previousUnitPrice: firstUnitPrice === listUnitPrice ? null : firstUnitPrice,
  });
}

export function copyLine(line) {
  return {...line, id: createUuid()};
}

/**
 * A copy without the negotiated price and discount. It starts at the price
 * paid, so `applyListPrice` records any difference from today's price.
 */
export function createRepeatedLine(line) {
  return updateLine(copyLine(line), {
    listUnitPrice: line.unitPrice,
    isPriceEdited: false,
    discountPct: '0',
  });
}
