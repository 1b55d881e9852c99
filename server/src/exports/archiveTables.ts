import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import type {Condition} from '../platform/database/filters';
import {holderName} from '../workspaces/queries';

export interface ArchiveTable {
  /** The primary key after `workspace_id`, in camel case. Defaults to `id`. */
  keyColumns?: string[];
  condition?: Condition;
  /** The row as JSON. Defaults to every column. */
  json?: RawBuilder<unknown>;
}

const isOfClosedNamedPoll: Condition = sql`poll_id in (
  select id from polls
  where polls.workspace_id = ballots.workspace_id and status = 'closed' and not anonymous)`;

/** The tables of a workspace archive. test/server/workspaceArchive.test.js lists the exempt ones. */
export const archiveTables: Record<string, ArchiveTable> = {
  audit_entries: {
    json: sql`to_jsonb(audit_entries) - 'search_text' - case
      when entity = 'join_codes' then array['before', 'after'] else '{}' end`,
  },
  badge_awards: {},
  badges: {},
  ballots: {keyColumns: ['pollId', 'voterId'], condition: isOfClosedNamedPoll},
  bank_lines: {},
  billing_runs: {},
  bookings: {},
  catalog_items: {},
  document_signers: {},
  documents: {},
  facilities: {},
  facility_closures: {},
  fee_assignments: {},
  fee_schedules: {},
  files: {},
  follow_ups: {},
  imports: {},
  incident_comments: {},
  incident_photos: {},
  incidents: {},
  invoices: {},
  // `last_error` describes the operator's mail server.
  mails: {json: sql`to_jsonb(mails) - 'last_error'`},
  meeting_attendees: {},
  meetings: {},
  memberships: {
    json: sql`to_jsonb(memberships) || (
      select jsonb_build_object('email', email, 'display_name', ${holderName})
      from users where users.id = memberships.user_id)`,
  },
  messages: {},
  minutes_documents: {},
  office_terms: {},
  orders: {},
  payments: {},
  people: {},
  points_accounts: {keyColumns: ['personId']},
  points_entries: {},
  poll_tallies: {
    keyColumns: ['pollId'],
    json: sql`to_jsonb(poll_tallies) - 'encrypted_counts'`,
  },
  poll_voters: {keyColumns: ['pollId', 'voterId']},
  polls: {},
  posts: {},
  promotions: {},
  registrations: {},
  reminders: {},
  residencies: {},
  statement_mailings: {},
  stock_movements: {},
  tiers: {},
  units: {},
  visitors: {},
  voucher_issues: {},
  vouchers: {},
  workspaces: {},
};
