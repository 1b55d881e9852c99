import {formatNameList} from '@hallkeep/contract';
import {logEvent} from '../audit/logEvent';
import {refused} from '../platform/AppError';
import type {Db} from '../platform/database/tables';
import {writeAcrossWorkspaces} from '../platform/database/write';
import type {SignedInScope} from '../platform/http/handle';
import {generateReadableCode} from '../platform/readableCode';
import type {Write} from '../platform/scopes';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {memberships, workspacesOf} from '../workspaces/queries';
import {saveMembership} from '../workspaces/saveMembership';
import {sendCode, spendCode} from './codes';
import {getUser} from './queries';

const PSEUDONYM_CODE_LENGTH = 6;

/** The workspaces in which the caller is the only active owner. */
export const listSoleOwnedWorkspaces = (scope: SignedInScope) =>
  workspacesOf(scope, scope.session.userId)
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('memberships as other')
            .select('other.id')
            .whereRef('other.workspaceId', '=', 'workspaces.id')
            .whereRef('other.id', '!=', 'memberships.id')
            .where('other.role', '=', 'owner')
            .where('other.status', '=', 'active'),
        ),
      ),
    )
    .orderBy('name')
    .execute();

async function getDeletableUser(scope: SignedInScope) {
  const names = (await listSoleOwnedWorkspaces(scope)).map(({name}) => name);
  if (names.length > 0) {
    throw refused(
      `You are the only owner of ${formatNameList(names)}. Make someone else an owner first.`,
    );
  }
  return getUser(scope, scope.session.userId);
}

export async function sendDeletionCode(scope: SignedInScope) {
  const {email} = await getDeletableUser(scope);
  return sendCode(scope, {email, purpose: 'delete_account'});
}

async function closeMembership(tx: Write, userId: string) {
  await lockWorkspace(tx);
  const membership = await memberships
    .select(tx)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  // This refuses a user who became the last owner after `getDeletableUser`.
  await saveMembership(tx, membership, {
    status: 'left',
    personId: null,
    needsApproval: false,
  });
  if (membership.accepted) {
    // Without the name, deleting an account would make its audit entries untraceable.
    const {id, displayName, personName, email} = membership;
    await logEvent(tx, {
      action: 'account_deleted',
      entity: 'memberships',
      entityId: id,
      details: {name: displayName ?? personName ?? email},
    });
  }
  await tx.db
    .deleteFrom('idempotentReplies')
    .where(eb => eb.and({workspaceId: tx.workspace.id, userId}))
    .execute();
}

/** The row stays, under a pseudonym, because workspaces' records refer to it. */
async function eraseUser(db: Db, userId: string, deletedAt: Date) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db
    .updateTable('users')
    .set({
      email: `Deleted account ${generateReadableCode(PSEUDONYM_CODE_LENGTH)}`,
      displayName: null,
      pushToken: null,
      deletedAt,
    })
    .where('id', '=', userId)
    .execute();
}

export async function deleteAccount(scope: SignedInScope, code: string) {
  const {services, actor, now} = scope;
  const {id, email} = await getDeletableUser(scope);
  await spendCode(scope, {email, purpose: 'delete_account'}, code);
  await writeAcrossWorkspaces(services, actor, async (db, enterWorkspace) => {
    // Blocks new memberships, whose foreign key needs a lock on this row.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    const workspaces = await workspacesOf({...scope, db}, id)
      .orderBy('workspaces.id')
      .execute();
    for (const workspace of workspaces) {
      await closeMembership(enterWorkspace(workspace), id);
    }
    await db.deleteFrom('oneTimeCodes').where('email', '=', email).execute();
    await eraseUser(db, id, now);
  });
}
