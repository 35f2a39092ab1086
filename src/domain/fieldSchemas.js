import {z} from 'zod';

export const MAX_EMAIL_LENGTH = 254;

/** Issue messages are 'email_required' and 'email_invalid'. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'email_required')
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));

/** `parseInput` is a parser of numberInput. Its error, after `codePrefix`, is the issue message. */
export function createParsedField(parseInput, codePrefix = '') {
  return z.string().transform((text, validation) => {
    const {value, error} = parseInput(text);
    if (error) {
      validation.addIssue(codePrefix + error);
    }
    return value;
  });
}
