import nodemailer from 'nodemailer';
import type {Mailer} from './Mailer';

// Shorter than the app's own timeout, so that a sign-in gets its answer.
const CONNECT_TIMEOUT_MS = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: 60_000,
  });
  return {
    async send({to, ...mail}) {
      await transport.sendMail({...mail, from, to: {name: '', address: to}});
    },
  };
}
