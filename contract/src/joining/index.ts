import {personFields} from '../people';
import {W, field, is} from '../wire';
import type {RouteTable} from '../wire';
import {membershipRecord} from '../workspaces';

/** `code` is null while joining by code is off. */
const joinCodeReply = is.shape({code: is.text.nullable()});

export const joiningRoutes = {
  getJoinCode: {
    method: 'GET',
    path: `${W}/join-code`,
    summary: 'Read the join code',
    access: 'settings:read',
    topics: ['memberships'],
    reply: joinCodeReply,
  },
  createJoinCode: {
    method: 'POST',
    path: `${W}/join-code`,
    summary: 'Turn the join code on, or replace it',
    access: 'settings:full',
    topics: ['memberships'],
    reply: joinCodeReply,
  },
  deleteJoinCode: {
    method: 'DELETE',
    path: `${W}/join-code`,
    summary: 'Turn the join code off',
    access: 'settings:full',
    topics: ['memberships'],
  },
  joinWorkspace: {
    method: 'POST',
    path: '/join',
    summary: 'Join a workspace as a member, with its code',
    access: 'signedIn',
    topics: ['workspace'],
    body: field.shape({code: field.text(40), name: personFields.name}),
    reply: membershipRecord,
  },
} as const satisfies RouteTable;
