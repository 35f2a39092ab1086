import {z} from 'zod';
import {CUSTOMER_FIELD_LENGTHS} from './customerSchema';

export const mirrorEmailSchema = z.object({
  to: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'required')
    .max(CUSTOMER_FIELD_LENGTHS.email, 'invalid')
    .pipe(z.email('invalid')),
});

/** The latest e-mail to each recipient, newest first. */
export function selectLatestEmails(emails) {
  const sortedEmails = [...emails].sort(
    (first, second) => new Date(second.createdAt) - new Date(first.createdAt),
  );
  return sortedEmails.filter(
    email => sortedEmails.find(({to}) => to === email.to) === email,
  );
}

/** `upload` is the e-mail's pending upload, or undefined once the server has it. */
export function getEmailState(email, {isOnline, upload}) {
  if (email.status !== 'queued') {
    return email.status;
  }
  if (upload && !isOnline) {
    return 'offline';
  }
  return upload?.lastError ? 'stalled' : 'sending';
}
