import escapeHtml from 'escape-html';
import express from 'express';
import {listMail} from './mailbox';

function renderRow({id, to, subject, receivedAt}) {
  const link = `<a href="/mail/${encodeURIComponent(id)}">${escapeHtml(subject)}</a>`;
  return `<tr><td>${receivedAt.toLocaleString()}<td>${escapeHtml(to)}<td>${link}`;
}

function renderInbox(messages) {
  return `<!doctype html>
    <title>Mascate inbox</title>
    <meta http-equiv="refresh" content="5">
    <style>body { font: 15px system-ui; margin: 32px } td { padding: 6px 24px 6px 0 }</style>
    <h1>Inbox</h1>
    <p>E-mails sent by the development server appear here and go nowhere else.</p>
    <table>${messages.map(renderRow).join('')}</table>`;
}

function inlineImages({html, attachments}) {
  return attachments.reduce(
    (page, {contentId = '', mimeType, content}) =>
      page.replaceAll(
        `"cid:${contentId.slice(1, -1)}"`,
        `"data:${mimeType};base64,${content}"`,
      ),
    html,
  );
}

/** Pages for reading what the SMTP stand-in received. */
export function createInboxApp(mailDirectory) {
  const app = express();
  app.get('/', async (_request, response) => {
    response.send(renderInbox(await listMail(mailDirectory)));
  });
  app.get('/mail/:id', async ({params}, response) => {
    const message = (await listMail(mailDirectory)).find(
      ({id}) => id === params.id,
    );
    if (!message) {
      response.sendStatus(404);
      return;
    }
    response.send(inlineImages(message));
  });
  return app;
}
