import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {approvePeople} from './approvePeople';
import {createAndInvitePerson} from './createAndInvitePerson';
import {listPeople, people} from './queries';
import {updatePerson} from './updatePerson';

export const peopleDomain: Domain = {
  handlers: [
    handle(routes.listPeople, (scope, {query}) => listPeople(scope, query)),
    handle(routes.getPerson, (scope, {id}) => people.get(scope, id)),
    handle(routes.createPerson, (tx, {body}) =>
      createAndInvitePerson(tx, body),
    ),
    handle(routes.approvePeople, (tx, {body}) =>
      approvePeople(tx, body.personIds),
    ),
    handle(routes.updatePerson, (tx, {id, body}) => updatePerson(tx, id, body)),
  ],
};
