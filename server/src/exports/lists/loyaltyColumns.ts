import type {VoucherIssue} from '@hallkeep/contract';
import {column} from '../columns';
import type {CsvColumn} from '../columns';
import type {ListColumns} from './ListColumns';

const voucherIssueColumns: CsvColumn<VoucherIssue>[] = [
  column.text('Voucher', 'code'),
  column.text('Customer', 'personName'),
  column.money('Value', 'valueMinor'),
  column.number('Points spent', 'pointsSpent'),
  column.instant('Issued', 'issuedAt'),
  column.day('Expires', 'expiresAt'),
  column.enum('Status', 'status'),
  column.instant('Redeemed', 'redeemedAt'),
];

export const loyaltyColumns: ListColumns<
  | 'tiers'
  | 'points'
  | 'vouchers'
  | 'voucher-issues'
  | 'customer-vouchers'
  | 'badges'
  | 'badge-awards'
> = {
  tiers: [
    column.text('Tier', 'name'),
    column.number('Minimum points', 'minPoints'),
    column.number('Points per currency unit', 'pointsPerUnit'),
    column.number('Anniversary points', 'anniversaryPoints'),
  ],
  points: [
    column.instant('Time', 'createdAt'),
    column.enum('Type', 'kind'),
    column.number('Points', 'balanceDelta'),
    column.number('Order', 'orderNumber'),
    column.text('Voucher', 'voucherCode'),
    column.text('Reason', 'reason'),
    column.text('By', 'createdByName'),
  ],
  vouchers: [
    column.text('Voucher', 'code'),
    column.money('Value', 'valueMinor'),
    column.number('Price in points', 'pointsPrice'),
    column.day('Expires', 'expiresAt'),
    column.number('Quantity', 'quantity'),
    column.number('Issued', 'issuedCount'),
    column.enum('Status', 'status'),
    column.flag('Archived', 'archived'),
  ],
  'voucher-issues': voucherIssueColumns,
  'customer-vouchers': voucherIssueColumns,
  badges: [column.text('Badge', 'name'), column.flag('Archived', 'archived')],
  'badge-awards': [
    column.text('Badge', 'badgeName'),
    column.text('Customer', 'personName'),
    column.instant('Awarded', 'awardedAt'),
  ],
};
