import {sortSigners} from '@hallkeep/contract';
import type {
  DocumentSummary,
  ImportColumnKey,
  Person,
} from '@hallkeep/contract';
import {column} from '../columns';
import type {CsvColumn} from '../columns';
import {getImportHeader} from './ListColumns';
import type {ListColumns} from './ListColumns';

const getPersonHeader = (key: ImportColumnKey) =>
  getImportHeader('people', key);

const formatSignerNames = ({signers}: DocumentSummary) =>
  sortSigners(signers)
    .map(({displayName}) => displayName)
    .join(', ');

const personColumns: CsvColumn<Person>[] = [
  column.text(getPersonHeader('name'), 'name'),
  column.text(getPersonHeader('email'), 'email'),
  column.text(getPersonHeader('phone'), 'phone'),
  column.text(getPersonHeader('unit'), 'unitLabels', 'property'),
  column.enum(getPersonHeader('status'), 'status'),
  column.day(getPersonHeader('joinedAt'), 'joinedAt'),
  column.day(getPersonHeader('leftAt'), 'leftAt'),
  column.number(getPersonHeader('points'), 'points', 'business'),
  column.number(getPersonHeader('pointsBalance'), 'pointsBalance', 'business'),
  column.text('Tier', 'tierName', 'business'),
  column.text('Badges', ({badgeNames}) => badgeNames.join(', '), 'business'),
  column.enum('Role', 'role'),
  column.flag(getPersonHeader('archived'), 'archived'),
];

export const sharedColumns: ListColumns<
  | 'people'
  | 'engaged-people'
  | 'memberships'
  | 'posts'
  | 'threads'
  | 'documents'
  | 'document-trail'
> = {
  people: personColumns,
  'engaged-people': personColumns,
  memberships: [
    column.text(
      'Name',
      ({displayName, personName}) => displayName ?? personName,
    ),
    column.text('E-mail', 'email'),
    column.enum('Role', 'role'),
    column.enum('Status', 'status'),
    column.instant('Added', 'createdAt'),
  ],
  posts: [
    column.enum('Type', 'kind'),
    column.text('Title', 'title'),
    column.text('Text', 'body'),
    column.enum('Status', 'status'),
    column.instant('Published', 'publishedAt'),
    column.instant('Event starts', 'eventAt'),
    column.text('Venue', 'venue'),
    column.number('Capacity', 'capacity', 'org'),
    column.number('Signed up', 'registeredCount', 'org'),
  ],
  threads: [
    column.text('Name', 'personName'),
    column.text('Unit', 'unitLabels', 'property'),
    column.instant('Last message', 'lastMessageAt'),
    column.text('Text', 'preview'),
    column.number('Unread', 'unreadCount'),
  ],
  documents: [
    column.text('Title', 'title'),
    column.enum('Status', 'status'),
    column.text('Signers', formatSignerNames),
    column.instant('Created', 'createdAt'),
    column.instant('Sent', 'sentAt'),
    column.instant('Completed', 'completedAt'),
    column.text('Reason for cancelling', 'cancelReason'),
  ],
  'document-trail': [
    column.instant('Time', 'at'),
    column.enum('Action', 'action'),
    column.text('User', 'actorName'),
    column.text('Signer', 'signerEmail'),
    column.text('Reason', 'reason'),
    column.text('IP address', 'ip'),
  ],
};
