import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {takeUpInvitations} from '../workspaces/answerInvitation';
import {sendCode, spendCode} from './codes';
import {getUser, userFor} from './queries';
import {refreshSession, signOut, startSession} from './sessions';
import {updateUser} from './updateUser';

export const accountsDomain: Domain = {
  handlers: [
    handle(routes.requestCode, (scope, {body}) => sendCode(scope, body.email)),

    handle(routes.verifyCode, async (scope, {body}) => {
      await spendCode(scope, body.email, body.code);
      const user = await userFor(scope, body.email);
      await takeUpInvitations(scope, {...scope.actor, userId: user.id});
      return {...(await startSession(scope, user.id)), user};
    }),

    handle(routes.refreshTokens, (scope, {body}) =>
      refreshSession(scope, body.refreshToken),
    ),

    handle(routes.signOut, (scope, {body}) =>
      signOut(scope, body.refreshToken),
    ),

    handle(routes.getMe, scope => getUser(scope, scope.session.userId)),

    handle(routes.updateMe, (scope, {body}) => updateUser(scope, body)),
  ],
};
