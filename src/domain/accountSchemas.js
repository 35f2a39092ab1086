import {z} from 'zod';
import {parsePercentInput} from './numberInput';

// Issue messages are codes.

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 120;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'email_required')
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));

const newPasswordSchema = z
  .string()
  // The server counts code points, so an emoji is one character.
  .refine(text => [...text].length >= MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

const percentSchema = z.string().transform((text, validation) => {
  const {value, error} = parsePercentInput(text);
  if (error) {
    validation.addIssue(`percent_${error}`);
  }
  return value;
});

export const forgotPasswordSchema = z.object({email: emailSchema});

export const setPasswordSchema = z.object({password: newPasswordSchema});

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, 'password_required'),
  newPassword: newPasswordSchema,
});

export const sellerSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'name_required')
    .max(MAX_NAME_LENGTH, 'name_too_long'),
  email: emailSchema,
  maxDiscountPct: percentSchema,
  allowedPriceTableIds: z.array(z.string()),
});
