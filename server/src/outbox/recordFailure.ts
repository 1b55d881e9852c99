import type {MailError} from '@hallkeep/contract';
import type {Write} from '../platform/scopes';
import {alertOffice} from './alertOffice';
import {isUnsent} from './queries';

// The queue's backoff reaches the fifth attempt after about 85 seconds.
const ALERT_FAILURE_COUNT = 5;

/** The error's own text can name the SMTP host, which a workspace must not learn. */
function classifyError(error: unknown): MailError {
  const {code, command} = error as {code?: string; command?: string};
  if (code === 'EENVELOPE' && command === 'RCPT TO') {
    return 'recipient_refused';
  }
  return code === 'EENVELOPE' || code === 'EMESSAGE'
    ? 'message_refused'
    : 'server_unavailable';
}

export async function recordFailure(tx: Write, id: string, error: unknown) {
  const mail = await tx.db
    .updateTable('mails')
    .set(eb => ({
      status: 'failing',
      lastError: classifyError(error),
      failureCount: eb('failureCount', '+', 1),
    }))
    .where(eb => eb.and({workspaceId: tx.workspace.id, id}))
    .where(isUnsent)
    .returning('failureCount')
    .executeTakeFirst();
  if (mail && mail.failureCount >= ALERT_FAILURE_COUNT) {
    await alertOffice(tx, {
      kind: 'mail_failing',
      title: 'Some mail is not getting through',
      body: 'Hallkeep keeps trying. See who it is for, and why it fails.',
    });
  }
}
