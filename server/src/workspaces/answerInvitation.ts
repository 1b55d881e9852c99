import {sql} from 'kysely';
import {notFound} from '../platform/AppError';
import type {SignedInScope} from '../platform/http/handle';
import type {Actor, Scope} from '../platform/scopes';
import {writeIn} from './enterWorkspace';
import {lockWorkspace} from './lockWorkspace';
import {getWorkspace, memberships} from './queries';
import {saveMembership} from './saveMembership';

type Holder = Actor & {userId: string};

// An approved member is active before their first sign-in.
const isUnanswered = sql<boolean>`(not accepted and memberships.status in ('invited', 'active'))`;
const isDeclinable = sql<boolean>`(${isUnanswered} or needs_approval)`;

const answer = (
  {services}: Scope,
  holder: Holder,
  workspaceId: string,
  accept: boolean,
) =>
  writeIn(services, workspaceId, holder, async tx => {
    await lockWorkspace(tx);
    const invitation = await memberships
      .select(tx)
      .where('userId', '=', holder.userId)
      .where(accept ? isUnanswered : isDeclinable)
      .executeTakeFirst();
    const status = invitation?.needsApproval ? 'invited' : 'active';
    return (
      invitation &&
      saveMembership(
        tx,
        invitation,
        accept
          ? {status, accepted: true}
          : {status: 'left', needsApproval: false},
      )
    );
  });

export async function answerInvitation(
  scope: SignedInScope,
  workspaceId: string,
  accept: boolean,
) {
  const {userId} = scope.session;
  if (!(await answer(scope, {...scope.actor, userId}, workspaceId, accept))) {
    throw notFound('workspace');
  }
  return getWorkspace(scope, userId, workspaceId);
}

/** Accepts each open invitation, except those to be owner. */
export async function takeUpInvitations(scope: Scope, holder: Holder) {
  const open = await scope.db
    .selectFrom('memberships')
    .select('workspaceId')
    .where('userId', '=', holder.userId)
    .where(isUnanswered)
    .where('role', '!=', 'owner')
    .execute();
  for (const {workspaceId} of open) {
    await answer(scope, holder, workspaceId, true);
  }
}
