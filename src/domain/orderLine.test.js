import {createTestLine} from '../../dev/testing/orderFactories';
import {
  applyListPrice,
  createRepeatedLine,
  setLineDiscount,
  setLineQuantity,
  setLineUnitPrice,
} from './orderLine';

describe('a line with an edited unit price', () => {
  const line = setLineUnitPrice(createTestLine({quantity: '2'}), 900);

  it('keeps the price when the quantity changes', () => {
    expect(setLineQuantity(line, '5')).toMatchObject({
      unitPrice: 900,
      lineTotal: 4500,
    });
  });

  it('keeps the price when the discount changes', () => {
    expect(setLineDiscount(line, '5')).toMatchObject({
      unitPrice: 900,
      lineTotal: 1710,
    });
  });

  it('keeps the price when the list price changes', () => {
    expect(applyListPrice(line, 1100)).toMatchObject({
      listUnitPrice: 1100,
      unitPrice: 900,
    });
  });

  it('keeps the price after the list price has passed through it', () => {
    expect(applyListPrice(applyListPrice(line, 900), 1100).unitPrice).toBe(900);
  });

  it('follows the list price again once the seller enters it', () => {
    expect(applyListPrice(setLineUnitPrice(line, 1000), 1100).unitPrice).toBe(
      1100,
    );
  });
});

describe('an unedited line', () => {
  it('follows the list price and records the first price', () => {
    const line = applyListPrice(applyListPrice(createTestLine(), 1100), 1200);

    expect(line).toMatchObject({
      unitPrice: 1200,
      previousUnitPrice: 1000,
      lineTotal: 1200,
    });
  });

  it('shows no change once the list price is back', () => {
    const line = applyListPrice(applyListPrice(createTestLine(), 1100), 1000);

    expect(line.previousUnitPrice).toBeNull();
  });
});

it("repeats a negotiated line at today's price and records the price paid", () => {
  const paidLine = createTestLine({
    unitPrice: 900,
    isPriceEdited: true,
    discountPct: '5',
  });

  const line = applyListPrice(createRepeatedLine(paidLine), 1000);

  expect(line).toMatchObject({
    unitPrice: 1000,
    previousUnitPrice: 900,
    discountPct: '0',
  });
});
