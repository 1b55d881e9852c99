import escapeHtml from 'escape-html';
import {palette} from '@hallkeep/contract';
import type {Attachment, Mail} from './Mailer';

/** What a mail says, all as plain text. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  action?: {label: string; url: string};
  attachments?: Attachment[];
}

const PAGE = `max-width:560px;margin:auto;font:16px/1.5 Raleway,sans-serif;color:${palette.ink}`;
const BUTTON = `display:inline-block;padding:12px 24px;border-radius:10px;background:${palette.purple};color:${palette.white};text-decoration:none`;

const paragraph = (text: string) =>
  `<p>${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;

export function renderLetter(to: string, letter: Letter): Mail {
  const {paragraphs, action, attachments} = letter;
  const subject = letter.subject.replace(/\s+/g, ' ');
  const link = action ? [`${action.label}: ${action.url}`] : [];
  const button = action
    ? `<a href="${escapeHtml(action.url)}" style="${BUTTON}">${escapeHtml(action.label)}</a>`
    : '';
  return {
    to,
    subject,
    attachments,
    text: [...paragraphs, ...link].join('\n\n'),
    html: `<div style="${PAGE}"><h2 style="color:${palette.purple}">${escapeHtml(subject)}</h2>${paragraphs.map(paragraph).join('')}${button}</div>`,
  };
}
