import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {createPerson} from './createPerson';
import {listPeople, people} from './queries';
import {updatePerson} from './updatePerson';

export const peopleDomain: Domain = {
  handlers: [
    handle(routes.listPeople, (scope, {query}) => listPeople(scope, query)),
    handle(routes.getPerson, (scope, {id}) => people.get(scope, id)),
    handle(routes.createPerson, (tx, {body}) => createPerson(tx, body)),
    handle(routes.updatePerson, (tx, {id, body}) => updatePerson(tx, id, body)),
  ],
};
