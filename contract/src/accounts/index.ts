import type {InferType} from 'yup';
import {field, is} from '../wire';
import type {RouteTable} from '../wire';

export const CODE_LENGTH = 6;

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

const refreshBody = field.shape({refreshToken: field.text(200)});

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: field.shape({email: field.email}),
    reply: is.shape({retryAfterSeconds: is.integer}),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Trade a code for tokens',
    access: 'public',
    body: field.shape({email: field.email, code: codeField}),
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
} as const satisfies RouteTable;
