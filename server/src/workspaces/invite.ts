import {mayApprove} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {userFor} from '../accounts/queries';
import {defineLetter, queueMail} from '../outbox/letters';
import {assertPersonLinkable} from '../people/assertPersonStatus';
import {createPerson} from '../people/createPerson';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {requireManagerOf} from './changeMembership';
import {lockWorkspace} from './lockWorkspace';
import {memberships} from './queries';
import {requestApproval} from './requestApproval';

export const invitationLetter = defineLetter('invitation', async (tx, id) => {
  const {email, role, status} = await memberships.get(tx, id);
  if (status === 'left') {
    return undefined;
  }
  return {
    subject: `You are invited to ${tx.workspace.name}`,
    paragraphs: [
      `${tx.workspace.name} has invited you to Hallkeep, with the role of ${role}.`,
      `Open the app and sign in as ${email}. You need no password: we mail you a code.`,
    ],
  };
});

export async function invite(
  tx: CallerWrite,
  {email, role, personId: chosenId}: BodyOf<typeof routes.invite>,
) {
  requireManagerOf(tx, role);
  await lockWorkspace(tx);
  const user = await userFor(tx, email);
  const former = await memberships
    .select(tx)
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (former && former.status !== 'left') {
    throw refused('This address already has access or an invitation.', 'email');
  }

  let personId = chosenId ?? former?.personId;
  if (personId) {
    assertPersonLinkable(await people.get(tx, personId));
  } else if (role === 'member') {
    personId = (await createPerson(tx, {name: email, email})).id;
  }
  const needsApproval = !mayApprove(tx.caller);
  const invitation = {
    role,
    personId,
    needsApproval,
    status: 'invited',
    accepted: false,
  } as const;
  const membership = former
    ? await memberships.update(tx, former.id, invitation)
    : await memberships.insert(tx, {...invitation, userId: user.id});

  await queueMail(tx, invitationLetter, [{sourceId: membership.id, to: email}]);
  if (needsApproval) {
    await requestApproval(tx, membership);
  }
  return membership;
}
