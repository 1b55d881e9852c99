import {routes} from '@hallkeep/contract';
import {invalidField, notFound} from '../platform/AppError';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {posts} from '../posts/queries';
import {
  listPersonRegistrations,
  listRegistrations,
  registrations,
} from './queries';
import {registerPerson} from './registerPerson';
import {updateRegistration} from './updateRegistration';

export const activitiesDomain: Domain = {
  constraints: {
    attendance_needs_registration: {
      field: 'attended',
      message: 'This sign-up is cancelled.',
    },
  },
  handlers: [
    handle(routes.listRegistrations, (scope, {id, query}) =>
      listRegistrations(scope, id, query),
    ),

    handle(routes.listPersonRegistrations, (scope, {id, query}) =>
      listPersonRegistrations(scope, id, query),
    ),

    handle(routes.getRegistration, (scope, {id, registrationId}) =>
      registrations
        .select(scope)
        .where('postId', '=', id)
        .where('registrations.id', '=', registrationId)
        .executeTakeFirstOrThrow(() => notFound('registration')),
    ),

    handle(routes.createRegistration, async (tx, {id, body}) => {
      const activity = await posts.lock(tx, id);
      const personId = body.personId ?? tx.caller.personId;
      if (!personId) {
        throw invalidField('personId', 'Choose a member.');
      }
      return registerPerson(tx, activity, personId);
    }),

    handle(routes.updateRegistration, (tx, {id, registrationId, body}) =>
      updateRegistration(tx, id, registrationId, body),
    ),
  ],
};
