import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import {palette} from '@hallkeep/contract';
import type {Mail} from '../server/src/platform/mail/Mailer';
import type {Mailbox} from './server/Mailbox';

const SHOWN = 100;

const card = ({to, html, attachments = []}: Mail, index: number) => `
  <article>
    <small>To ${escapeHtml(to)}</small>${html}
    ${attachments.map(({filename}, part) => `<p><a href="/${index}/${part}">${escapeHtml(filename)}</a>`).join('')}
  </article>`;

const page = (mails: Mail[]) => `<!doctype html>
  <html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="5">
  <meta name="viewport" content="width=device-width">
  <title>Hallkeep mailbox</title>
  <style>
    body { max-width: 640px; margin: auto; padding: 16px; font-family: sans-serif; background: ${palette.lavender[10]} }
    article { margin: 16px 0; padding: 16px; border-radius: 12px; background: ${palette.white} }
  </style>
  <h1>Mailbox</h1>
  ${mails.map(card).slice(-SHOWN).reverse().join('') || '<p>No mail yet.'}`;

/** A page of the mail that the server has sent, newest first. */
export function createMailboxPage({mails}: Mailbox) {
  return Fastify({forceCloseConnections: true})
    .get('/', (_, reply) => reply.type('text/html').send(page(mails)))
    .get<{Params: {mail: number; part: number}}>(
      '/:mail/:part',
      ({params}, reply) => {
        const file = mails[params.mail]?.attachments?.[params.part];
        return file
          ? reply.type(file.contentType).send(file.content)
          : reply.callNotFound();
      },
    );
}
