import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {applyMask, extractDigits} from './inputMask';

const DEFAULT_COUNTRY = 'BR';
const LANDLINE_LENGTH = 10;
const MOBILE_LENGTH = 11;

/** Returns the digits with the country code, or null for an invalid number. */
export function formatWhatsAppNumber(text) {
  const phoneNumber = parsePhoneNumberFromString(text ?? '', DEFAULT_COUNTRY);
  if (!phoneNumber?.isValid()) {
    return null;
  }
  // The library's compact metadata accepts numbers that lack the area code.
  const lacksAreaCode =
    phoneNumber.country === DEFAULT_COUNTRY &&
    phoneNumber.nationalNumber.length < LANDLINE_LENGTH;
  return lacksAreaCode ? null : extractDigits(phoneNumber.number);
}

/** Masks a partly typed national number; other forms stay as typed. */
export function formatPhoneInput(text) {
  const digits = extractDigits(text);
  if (/^\s*[+0]/.test(text) || digits.length > MOBILE_LENGTH) {
    return text;
  }
  const isMobile = digits.length > LANDLINE_LENGTH;
  return applyMask(digits, isMobile ? '(##) #####-####' : '(##) ####-####');
}
