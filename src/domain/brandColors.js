import {z} from 'zod';

const HEX_COLOR = /^#?([\da-f]{3}|[\da-f]{6})$/i;

/** Returns #RRGGBB for three or six hex digits, with or without "#". Otherwise null. */
export function parseHexColor(text) {
  const digits = HEX_COLOR.exec(text.trim())?.[1].toUpperCase();
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

const colorSchema = z
  .string()
  .refine(parseHexColor, 'color_invalid')
  .transform(parseHexColor);

export const brandColorsSchema = z.object({
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
});
