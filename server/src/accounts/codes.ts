import {randomInt, timingSafeEqual} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {secondsInHour} from 'date-fns/constants';
import {CODE_LENGTH} from '@hallkeep/contract';
import {invalidField, unavailable} from '../platform/AppError';
import type {PublicScope} from '../platform/http/handle';
import {renderLetter} from '../platform/mail/renderLetter';
import type {Letter} from '../platform/mail/renderLetter';
import {enforceLimit, refundUse} from '../platform/rateLimits';
import type {CodePurpose} from './tables';

const CODE_MINUTES = 10;
const RESEND_SECONDS = 60;
const TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_HOUR = 10;
// Allows five attempts each for 1,200 users who share an IP address.
const CALLS_PER_IP_PER_HOUR = 6000;

/** An address has at most one live code for each purpose. */
interface CodeKey {
  email: string;
  purpose: CodePurpose;
}

const codeEmails: Record<CodePurpose, (code: string) => Letter> = {
  sign_in: code => ({
    subject: `Your Hallkeep code is ${code}`,
    paragraphs: [
      `Enter ${code} in Hallkeep. It works once, for ten minutes.`,
      'If you did not ask for a code, you can ignore this mail.',
    ],
  }),
  delete_account: code => ({
    subject: `Your Hallkeep account deletion code is ${code}`,
    paragraphs: [
      `Enter ${code} in Hallkeep to delete your account for good. It works once, for ten minutes.`,
      'If you did not ask for this, someone else is signed in as you. Open More, then Signed-in devices, and sign out any device that you do not recognise.',
    ],
  }),
};

const hashCode = (
  {services}: PublicScope,
  {email, purpose}: CodeKey,
  code: string,
) => services.secrets.keyedHash('one-time code', `${purpose} ${email} ${code}`);

const limitByIp = (scope: PublicScope, call: string) =>
  enforceLimit(
    scope,
    {
      key: `${call} ${scope.actor.ip}`,
      uses: CALLS_PER_IP_PER_HOUR,
      seconds: secondsInHour,
    },
    'Too many attempts from this network.',
  );

/** Mails a new code at once: it never waits in the queue, nor is it stored there. */
export async function sendCode(scope: PublicScope, key: CodeKey) {
  const {email, purpose} = key;
  const {db, now, services} = scope;
  const resend = {
    key: `${purpose} code ${email}`,
    uses: 1,
    seconds: RESEND_SECONDS,
  };
  await limitByIp(scope, 'ask');
  await enforceLimit(scope, resend, 'A code was sent a moment ago.');

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeValues = {
    codeHash: hashCode(scope, key, code),
    wrongTries: 0,
    expiresAt: addMinutes(now, CODE_MINUTES),
  };
  await db
    .insertInto('oneTimeCodes')
    .values({...key, ...codeValues})
    .onConflict(conflict =>
      conflict.columns(['email', 'purpose']).doUpdateSet(codeValues),
    )
    .execute();

  try {
    const mail = renderLetter(email, codeEmails[purpose](code));
    await services.mailer.send({...mail, isUrgent: true});
  } catch (error) {
    services.log.error({err: error}, `Cannot mail a ${purpose} code`);
    await refundUse(scope, resend);
    throw unavailable('The code could not be mailed. Try again in a moment.');
  }
  return {retryAfterSeconds: RESEND_SECONDS};
}

/** Spends the address's code, or refuses. A wrong try is counted even so. */
export async function spendCode(
  scope: PublicScope,
  key: CodeKey,
  code: string,
) {
  const {now} = scope;
  const failures = {
    key: `wrong code ${key.email}`,
    uses: WRONG_TRIES_PER_HOUR,
    seconds: secondsInHour,
  };
  await limitByIp(scope, 'verify');

  const spent = await scope.db.transaction().execute(async db => {
    // Counted first, which also makes tries for one address take turns.
    await enforceLimit({db, now}, failures, 'Too many wrong codes.');
    const live = await db
      .updateTable('oneTimeCodes')
      .set(eb => ({wrongTries: eb('wrongTries', '+', 1)}))
      .where(eb => eb.and(key))
      .where('wrongTries', '<', TRIES_PER_CODE)
      .where('expiresAt', '>', now.toISOString())
      .returning('codeHash')
      .executeTakeFirst();
    if (!live || !timingSafeEqual(live.codeHash, hashCode(scope, key, code))) {
      return false;
    }
    await db
      .deleteFrom('oneTimeCodes')
      .where(eb => eb.and(key))
      .execute();
    await refundUse({db, now}, failures);
    return true;
  });
  if (!spent) {
    throw invalidField('code', 'That code is wrong or has expired.');
  }
}
