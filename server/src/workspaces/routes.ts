import {routes} from '@hallkeep/contract';
import {readPage} from '../platform/database/paging';
import {matches} from '../platform/database/search';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {answerInvitation, takeUpInvitations} from './answerInvitation';
import {
  changeMembership,
  getReadableMembership,
  leaveWorkspace,
} from './changeMembership';
import {createWorkspace} from './createWorkspace';
import {invitationLetter, invite} from './invite';
import {listMemberships} from './listMemberships';
import {getWorkspace, withUtcOffset, workspacesOf} from './queries';
import {updateWorkspace} from './updateWorkspace';

export const workspacesDomain: Domain = {
  jobs: [invitationLetter],
  constraints: {
    one_membership_per_person: {
      field: 'personId',
      message: 'This person is already linked to another account.',
    },
  },
  handlers: [
    handle(routes.listWorkspaces, async (scope, {query}) => {
      const {userId} = scope.session;
      await takeUpInvitations(scope, {...scope.actor, userId});
      const page = await readPage(
        workspacesOf(scope, userId)
          .where('status', '!=', 'left')
          .where(matches(query.q, 'name')),
        query,
        {name: 'name', id: 'workspaces.id'},
      );
      return {...page, items: page.items.map(row => withUtcOffset(scope, row))};
    }),

    handle(routes.createWorkspace, (scope, {body}) =>
      createWorkspace(scope, body),
    ),

    handle(routes.getWorkspace, scope =>
      getWorkspace(scope, scope.caller.userId, scope.workspace.id),
    ),

    handle(routes.updateWorkspace, (tx, {body}) => updateWorkspace(tx, body)),

    handle(routes.listTimeZones, async () => ({
      names: [...Intl.supportedValuesOf('timeZone'), 'UTC'],
    })),

    handle(routes.answerInvitation, (scope, {workspaceId, body}) =>
      answerInvitation(scope, workspaceId, body.accept),
    ),

    handle(routes.leaveWorkspace, leaveWorkspace),

    handle(routes.listMemberships, (scope, {query}) =>
      listMemberships(scope, query),
    ),

    handle(routes.getMembership, (scope, {id}) =>
      getReadableMembership(scope, id),
    ),

    handle(routes.invite, (tx, {body}) => invite(tx, body)),

    handle(routes.updateMembership, (tx, {id, body}) =>
      changeMembership(tx, id, body),
    ),
  ],
};
