import {z} from 'zod';
import {emailSchema} from './fieldSchemas';

export const mirrorEmailSchema = z.object({to: emailSchema});

/** The latest e-mail to each recipient. `emails` is sorted newest first. */
export function selectLatestEmails(emails) {
  return emails.filter(
    email => emails.find(({to}) => to === email.to) === email,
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
