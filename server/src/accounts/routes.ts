import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {takeUpInvitations} from '../workspaces/answerInvitation';
import {withUtcOffset} from '../workspaces/queries';
import {sendCode, spendCode} from './codes';
import {
  deleteAccount,
  listSoleOwnedWorkspaces,
  sendDeletionCode,
} from './deleteAccount';
import {getUser, userFor} from './queries';
import {
  endOwnSession,
  listOwnSessions,
  refreshSession,
  signOut,
  startSession,
} from './sessions';
import {updateUser} from './updateUser';

export const accountsDomain: Domain = {
  handlers: [
    handle(routes.requestCode, (scope, {body}) =>
      sendCode(scope, {email: body.email, purpose: 'sign_in'}),
    ),

    handle(routes.verifyCode, async (scope, {body}) => {
      await spendCode(
        scope,
        {email: body.email, purpose: 'sign_in'},
        body.code,
      );
      const user = await userFor(scope, body.email);
      await takeUpInvitations(scope, {...scope.actor, userId: user.id});
      return {...(await startSession(scope, user.id, body.deviceName)), user};
    }),

    handle(routes.refreshTokens, (scope, {body}) =>
      refreshSession(scope, body.refreshToken),
    ),

    handle(routes.signOut, (scope, {body}) =>
      signOut(scope, body.refreshToken),
    ),

    handle(routes.getMe, scope => getUser(scope, scope.session.userId)),

    handle(routes.updateMe, (scope, {body}) => updateUser(scope, body)),

    handle(routes.listSessions, (scope, {query}) =>
      listOwnSessions(scope, query),
    ),

    handle(routes.endSession, (scope, {id}) => endOwnSession(scope, id)),

    handle(routes.getAccountDeletion, async scope => {
      const workspaces = await listSoleOwnedWorkspaces(scope);
      return {
        soleOwnedWorkspaces: workspaces.map(row => withUtcOffset(scope, row)),
      };
    }),

    handle(routes.requestDeletionCode, sendDeletionCode),

    handle(routes.deleteAccount, (scope, {body}) =>
      deleteAccount(scope, body.code),
    ),
  ],
};
