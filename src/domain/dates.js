import {lightFormat} from 'date-fns/lightFormat';

/** Returns the calendar day in the phone's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function isOverdue(dueDate, now) {
  return dueDate < formatLocalDate(now);
}

/** `today` is YYYY-MM-DD; both validity dates are inclusive. */
export function isPriceTableValid({validFrom, validTo}, today) {
  return (!validFrom || validFrom <= today) && (!validTo || today <= validTo);
}
