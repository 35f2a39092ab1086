import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import PostalMime from 'postal-mime';

async function readMail(filePath) {
  const {to, subject, text, html, attachments} = await PostalMime.parse(
    await readFile(filePath),
    {attachmentEncoding: 'base64'},
  );
  const {mtime} = await stat(filePath);
  return {
    id: path.basename(filePath),
    to: to[0].address,
    subject,
    text,
    html,
    attachments,
    receivedAt: mtime,
  };
}

/** The messages that aiosmtpd stored in the Maildir at `mailDirectory`, newest first. */
export async function listMail(mailDirectory) {
  const directory = path.join(mailDirectory, 'new');
  const fileNames = await readdir(directory);
  const messages = await Promise.all(
    fileNames.map(fileName => readMail(path.join(directory, fileName))),
  );
  return messages.sort((a, b) => b.receivedAt - a.receivedAt);
}
