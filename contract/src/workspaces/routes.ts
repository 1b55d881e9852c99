import {modules, roles} from '../access';
import {isTimeZone} from '../dates';
import {isCurrency} from '../money';
import {W, changesTo, field, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {membershipRecord, membershipStatuses, workspaceRecord} from './records';

const workspaceFields = {
  name: field.text(120),
  currency: field
    .text(3)
    .test('iso', 'Choose a currency.', code => !code || isCurrency(code)),
  timeZone: field
    .text(64)
    .test('iana', 'Choose a time zone.', zone => !zone || isTimeZone(zone)),
};

export const workspaceRoutes = {
  listWorkspaces: {
    method: 'GET',
    path: '/workspaces',
    summary: 'List your workspaces, taking up open invitations',
    access: 'signedIn',
    topics: ['workspace'],
    query: listQuery({}),
    reply: pageOf(workspaceRecord),
  },
  createWorkspace: {
    method: 'POST',
    path: '/workspaces',
    summary: 'Create a workspace and become its owner',
    access: 'signedIn',
    topics: ['workspace'],
    body: field.shape({...workspaceFields, module: field.oneOf(modules)}),
    reply: workspaceRecord,
  },
  getWorkspace: {
    method: 'GET',
    path: W,
    summary: 'Read a workspace and your role in it',
    access: 'anyRole',
    topics: ['workspace'],
    reply: workspaceRecord,
  },
  updateWorkspace: {
    method: 'PATCH',
    path: W,
    summary: 'Change the settings',
    access: 'settings:full',
    topics: ['workspace'],
    body: changesTo({
      ...workspaceFields,
      address: field.text(500).notRequired(),
      paymentInstructions: field.text(1000).notRequired(),
    }),
    reply: workspaceRecord,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'List the time zones that a workspace can have',
    access: 'signedIn',
    reply: is.shape({names: is.listOf(is.text)}),
  },
  answerInvitation: {
    method: 'POST',
    path: '/invitations/:workspaceId',
    summary:
      'Accept an invitation to be owner, decline any, or withdraw an application',
    access: 'signedIn',
    topics: ['workspace'],
    body: field.shape({accept: field.flag}),
    reply: workspaceRecord,
  },
  leaveWorkspace: {
    method: 'POST',
    path: `${W}/leave`,
    summary: 'Leave a workspace',
    access: 'anyRole',
    topics: ['memberships', 'people'],
  },
  listMemberships: {
    method: 'GET',
    path: `${W}/memberships`,
    summary: 'List who has access; `team=true` leaves members out',
    access: 'team:read',
    topics: ['memberships'],
    query: listQuery({
      role: filter.oneOf(roles),
      status: filter.oneOf(membershipStatuses),
      team: filter.flag,
      needsApproval: filter.flag,
    }),
    reply: pageOf(membershipRecord),
  },
  getMembership: {
    method: 'GET',
    path: `${W}/memberships/:id`,
    summary:
      'Read a membership; below manager, only your own or one you manage',
    access: 'anyRole',
    topics: ['memberships'],
    reply: membershipRecord,
  },
  invite: {
    method: 'POST',
    path: `${W}/memberships`,
    summary: 'Invite someone by mail; below manager, only as a member',
    access: 'people:work',
    topics: ['memberships', 'people'],
    body: field.shape({
      email: field.email,
      role: field.oneOf(roles),
      personId: field.id.notRequired(),
    }),
    reply: membershipRecord,
  },
  updateMembership: {
    method: 'PATCH',
    path: `${W}/memberships/:id`,
    summary:
      'Change a role, a status or the linked person; anyone may set their own to `left`',
    access: 'anyRole',
    topics: ['memberships', 'people'],
    body: changesTo({
      role: field.oneOf(roles),
      status: field.oneOf(membershipStatuses),
      personId: field.id.notRequired(),
    }),
    reply: membershipRecord,
  },
} as const satisfies RouteTable;
