import nodemailer from 'nodemailer';
import type {Settings} from '../settings';
import type {Mailer} from './Mailer';

// Shorter than the app's own timeout, so that a sign-in gets its answer.
const CONNECT_TIMEOUT_MS = 8000;
const SOCKET_TIMEOUT_MS = 60_000;
const MAX_BULK_CONNECTIONS = 3;

const createPool = (url: string, maxConnections: number) =>
  nodemailer.createTransport({
    url,
    pool: true,
    maxConnections,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

/** Pools its connections, because providers limit how many an account may open. */
export function createSmtpMailer(settings: Settings): Mailer {
  const {SMTP_URL: url, MAIL_FROM: from} = settings;
  const urgentPool = createPool(url, settings.SMTP_CODE_CONNECTIONS);
  const bulkPool = createPool(url, MAX_BULK_CONNECTIONS);
  return {
    async send({to, isUrgent, ...mail}) {
      const pool = isUrgent ? urgentPool : bulkPool;
      await pool.sendMail({...mail, from, to: {name: '', address: to}});
    },
  };
}
