import {z} from 'zod';
import {createParsedField} from './fieldSchemas';
import {parsePercentInput, parsePriceInput} from './numberInput';
import {isDiscountAllowed} from './orderRules';

/**
 * Validates the line editor's text values. Issue messages are the causes of
 * numberInput; a discount above the user's limit is 'too_large'. A price below
 * the minimum is accepted here and reported by the order rules.
 */
export function createOrderLineSchema(user) {
  return z.object({
    unitPrice: createParsedField(parsePriceInput),
    discountPct: createParsedField(parsePercentInput).pipe(
      z.string().refine(pct => isDiscountAllowed(pct, user), 'too_large'),
    ),
  });
}
