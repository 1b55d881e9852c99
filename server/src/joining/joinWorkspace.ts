import {secondsInHour} from 'date-fns/constants';
import {removeSeparators} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {getUser} from '../accounts/queries';
import {people} from '../people/queries';
import {invalidField, refused} from '../platform/AppError';
import type {SignedInScope} from '../platform/http/handle';
import {enforceLimit} from '../platform/rateLimits';
import type {Scope, Write} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {memberships} from '../workspaces/queries';
import {requestApproval} from '../workspaces/requestApproval';

// The IP and workspace limits let a hall of 1,200 people on one Wi-Fi join together.
const HOURLY_LIMITS = {user: 10, ip: 6000, workspace: 3000};

const enforceJoinLimit = (
  scope: Scope,
  kind: keyof typeof HOURLY_LIMITS,
  subject: string | null,
) =>
  enforceLimit(
    scope,
    {
      key: `join ${kind} ${subject}`,
      uses: HOURLY_LIMITS[kind],
      seconds: secondsInHour,
    },
    'Too many attempts to join.',
  );

async function createMembership(tx: Write, userId: string, name: string) {
  await lockWorkspace(tx);
  const previous = await memberships
    .select(tx)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (previous && previous.status !== 'left') {
    throw refused(
      `${tx.workspace.name} is already among your workspaces.`,
      'code',
    );
  }
  await enforceJoinLimit(tx, 'workspace', tx.workspace.id);

  const needsApproval = tx.workspace.module !== 'business';
  // Always a new Person: only staff may link an account to existing records.
  const person = await people.insert(tx, {
    name,
    email: (await getUser(tx, userId)).email,
    status: needsApproval ? 'waiting' : 'active',
    joinedAt: tx.today,
  });
  const values = {
    role: 'member',
    status: needsApproval ? 'applied' : 'active',
    personId: person.id,
    accepted: true,
    needsApproval,
  } as const;
  const membership = previous
    ? await memberships.update(tx, previous.id, values)
    : await memberships.insert(tx, {...values, userId});
  if (needsApproval) {
    await requestApproval(tx, membership);
  }
  tx.announce('memberships');
  tx.announce('people');
  tx.announce('audit');
  return membership;
}

export async function joinWorkspace(
  scope: SignedInScope,
  {code, name}: BodyOf<typeof routes.joinWorkspace>,
) {
  const {db, services, actor, session} = scope;
  // Counted outside the transaction, so that a wrong code uses up an attempt.
  await enforceJoinLimit(scope, 'user', session.userId);
  await enforceJoinLimit(scope, 'ip', actor.ip);
  const {workspaceId} = await db
    .selectFrom('joinCodes')
    .select('workspaceId')
    .where('code', '=', removeSeparators(code).toUpperCase())
    .executeTakeFirstOrThrow(() =>
      invalidField('code', 'That code is wrong or no longer in use.'),
    );
  return writeIn(services, workspaceId, actor, tx =>
    createMembership(tx, session.userId, name),
  );
}
