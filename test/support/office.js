import {dayIn} from '@hallkeep/contract';
import {verbsOf} from './verbs';

/** A new workspace, with its `owner`, and `hire(role)` for everyone else. */
export async function openOffice(server, module, details) {
  const founder = await server.signIn();
  const workspace = await founder.post('/workspaces', {
    name: 'Maple Court',
    module,
    currency: 'USD',
    timeZone: 'Asia/Kuala_Lumpur',
    ...details,
  });
  const path = `/workspaces/${workspace.id}`;

  // `account` makes the calls that are outside any workspace.
  const seated = (account, {id, role, personId}) => ({
    ...verbsOf(account.client, path),
    account,
    role,
    personId,
    membershipId: id,
  });
  const owner = seated(founder, (await founder.list(`${path}/memberships`))[0]);

  /** Given `person`, also makes a Person of those fields and links the two. */
  async function hire(role, person) {
    const account = await server.signIn();
    const {email} = account;
    const linked =
      person && (await owner.post('/people', {name: email, email, ...person}));
    const membership = await owner.post('/memberships', {
      email,
      role,
      personId: linked?.id,
    });
    await account.post(`/invitations/${workspace.id}`, {accept: true});
    return seated(account, membership);
  }

  return {
    ...workspace,
    server,
    path,
    owner,
    hire,
    today: () => dayIn(server.clock.now(), workspace.timeZone),
  };
}
