import {z} from 'zod';
import {createParsedField, emailSchema} from './fieldSchemas';
import {parsePercentInput} from './numberInput';

// Issue messages are codes.

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 120;

const newPasswordSchema = z
  .string()
  // The server counts code points, so an emoji is one character.
  .refine(text => [...text].length >= MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

// The server decides which addresses exist, so the format is barely checked.
export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'email_required')
    .includes('@', 'email_invalid'),
  password: z.string().min(1, 'password_required'),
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
  maxDiscountPct: createParsedField(parsePercentInput, 'percent_'),
  allowedPriceTableIds: z.array(z.string()),
});
