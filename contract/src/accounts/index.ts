import type {InferType} from 'yup';
import {field, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {workspaceRecord} from '../workspaces';

export const CODE_LENGTH = 6;
export const MAX_DEVICE_NAME_LENGTH = 250;

export const codeField = field
  .text(CODE_LENGTH)
  .matches(/^\d{6}$/, 'Enter the six-digit code.');

const user = is.shape({
  id: is.id,
  email: is.text,
  displayName: is.text.nullable(),
  pushToken: is.text.nullable(),
});
export type User = InferType<typeof user>;

const tokens = is.shape({accessToken: is.text, refreshToken: is.text});
export type Tokens = InferType<typeof tokens>;

const deviceSession = is.shape({
  id: is.id,
  deviceName: is.text.nullable(),
  ip: is.text.nullable(),
  createdAt: is.instant,
  refreshedAt: is.instant,
  /** Whether this is the session that made the request. */
  current: is.flag,
});
export type DeviceSession = InferType<typeof deviceSession>;

const codeSentReply = is.shape({retryAfterSeconds: is.integer});

const refreshBody = field.shape({refreshToken: field.text(200)});

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: field.shape({email: field.email}),
    reply: codeSentReply,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Trade a code for tokens',
    access: 'public',
    body: field.shape({
      email: field.email,
      code: codeField,
      deviceName: field.text(MAX_DEVICE_NAME_LENGTH).notRequired(),
    }),
    reply: tokens.shape({user}),
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    access: 'public',
    body: refreshBody,
    reply: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End a sign-in',
    access: 'public',
    body: refreshBody,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read your account',
    access: 'signedIn',
    topics: ['account'],
    reply: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name or push token',
    access: 'signedIn',
    topics: ['account', 'memberships'],
    body: field.shape({
      displayName: field.text(80).optional(),
      pushToken: field.text(1000).notRequired(),
    }),
    reply: user,
  },
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: 'List your signed-in devices',
    access: 'signedIn',
    topics: ['account'],
    query: listQuery({}),
    reply: pageOf(deviceSession),
  },
  endSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign out one of your devices',
    access: 'signedIn',
    topics: ['account'],
  },
  getAccountDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'List the workspaces to hand over before deleting your account',
    access: 'signedIn',
    topics: ['memberships'],
    reply: is.shape({soleOwnedWorkspaces: is.listOf(workspaceRecord)}),
  },
  requestDeletionCode: {
    method: 'POST',
    path: '/me/deletion/code',
    summary: 'Mail a code that confirms deleting your account',
    access: 'signedIn',
    reply: codeSentReply,
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete your account',
    access: 'signedIn',
    body: field.shape({code: codeField}),
  },
} as const satisfies RouteTable;
