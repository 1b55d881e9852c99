import type {BodyOf, routes} from '@hallkeep/contract';
import {invalidField} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {invite} from '../workspaces/invite';
import {createPerson} from './createPerson';
import {people} from './queries';

export async function createAndInvitePerson(
  tx: CallerWrite,
  {inviteAs, ...fields}: BodyOf<typeof routes.createPerson>,
) {
  const person = await createPerson(tx, fields);
  if (!inviteAs) {
    return person;
  }
  if (!person.email) {
    throw invalidField('email', 'An invitation needs an e-mail address.');
  }
  await invite(tx, {email: person.email, role: inviteAs, personId: person.id});
  return people.get(tx, person.id);
}
