import {sql} from 'kysely';
import type {
  QueryOf,
  VoucherIssueStatus,
  VoucherStatus,
  routes,
} from '@hallkeep/contract';
import {buildPersonSearch, personName} from '../people/queries';
import {notFound} from '../platform/AppError';
import {
  always,
  equals,
  isMember,
  ownedByCaller,
} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {getCustomer} from './getCustomer';

type IssueQuery = QueryOf<typeof routes.listVoucherIssues>;

export function hasVoucherStatus(
  {today}: WorkspaceScope,
  status?: VoucherStatus,
) {
  const conditions: Record<VoucherStatus, Condition> = {
    available: sql`(expires_at >= ${today} and issued_count < quantity)`,
    exhausted: sql`(expires_at >= ${today} and issued_count = quantity)`,
    expired: sql`(expires_at < ${today})`,
  };
  return status ? conditions[status] : always;
}

/** A member sees the vouchers that they can buy with points or have been issued. */
const isVisibleToMember = ({caller}: WorkspaceScope): Condition => sql`(
  (points_price is not null and not archived) or exists (
    select from voucher_issues issues
    where issues.workspace_id = vouchers.workspace_id and issues.voucher_id = vouchers.id
      and issues.person_id = ${caller?.personId}))`;

export const vouchers = recordsIn('vouchers', 'voucher', scope =>
  scope.db
    .selectFrom('vouchers')
    .selectAll()
    .select(
      sql<VoucherStatus>`case
        when ${hasVoucherStatus(scope, 'expired')} then 'expired'
        when ${hasVoucherStatus(scope, 'exhausted')} then 'exhausted'
        else 'available' end`.as('status'),
    )
    .where('workspaceId', '=', scope.workspace.id)
    .where(isMember(scope) ? isVisibleToMember(scope) : always),
);

export const listVouchers = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listVouchers>,
) =>
  readPage(
    vouchers
      .select(scope)
      .where(equals('archived', query.archived ?? false))
      .where(hasVoucherStatus(scope, query.status))
      .where(matches(query.q, 'code')),
    query,
    {expiresAt: 'expiresAt', id: 'id'},
    'desc',
  );

const selectIssueStatus = (
  scope: WorkspaceScope,
) => sql<VoucherIssueStatus>`case
  when redeemed_at is not null then 'redeemed'
  when revoked_at is not null or vouchers.archived then 'revoked'
  when ${hasVoucherStatus(scope, 'expired')} then 'expired'
  else 'usable' end`;

export const voucherIssues = recordsIn('voucherIssues', 'voucher', scope =>
  scope.db
    .selectFrom('voucherIssues')
    .innerJoin('vouchers', join =>
      join
        .onRef('vouchers.workspaceId', '=', 'voucherIssues.workspaceId')
        .onRef('vouchers.id', '=', 'voucherIssues.voucherId'),
    )
    .selectAll('voucherIssues')
    .select([
      'code',
      'valueMinor',
      'expiresAt',
      'voucherIssues.createdAt as issuedAt',
      personName(scope, 'voucherIssues.personId').as('personName'),
      selectIssueStatus(scope).as('status'),
    ])
    .where('voucherIssues.workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId')),
);

export const getVoucherIssue = (
  scope: WorkspaceScope,
  voucherId: string,
  issueId: string,
) =>
  voucherIssues
    .select(scope)
    .where('voucherId', '=', voucherId)
    .where('voucherIssues.id', '=', issueId)
    .executeTakeFirstOrThrow(() => notFound('voucher'));

const readIssuePage = (
  scope: WorkspaceScope,
  query: IssueQuery,
  conditions: Condition[],
) =>
  readPage(
    voucherIssues
      .select(scope)
      .where(equals(selectIssueStatus(scope), query.status))
      .where(eb => eb.and(conditions)),
    query,
    {id: 'voucherIssues.id'},
    'desc',
  );

export async function listVoucherIssues(
  scope: WorkspaceScope,
  voucherId: string,
  query: IssueQuery,
) {
  await vouchers.get(scope, voucherId);
  return readIssuePage(scope, query, [
    equals('voucherId', voucherId),
    await buildPersonSearch(scope, 'voucherIssues.personId', query.q),
  ]);
}

export async function listCustomerVouchers(
  scope: WorkspaceScope,
  personId: string,
  query: IssueQuery,
) {
  await getCustomer(scope, personId);
  return readIssuePage(scope, query, [
    equals('personId', personId),
    matches(query.q, 'code'),
  ]);
}
