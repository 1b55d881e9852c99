import {formatOrderLines} from '@hallkeep/contract';
import type {ImportColumnKey} from '@hallkeep/contract';
import {column} from '../columns';
import {getImportHeader} from './ListColumns';
import type {ListColumns} from './ListColumns';

const getItemHeader = (key: ImportColumnKey) =>
  getImportHeader('catalog-items', key);

export const businessColumns: ListColumns<
  'catalog-items' | 'stock-movements' | 'promotions' | 'orders'
> = {
  'catalog-items': [
    column.text(getItemHeader('name'), 'name'),
    column.enum(getItemHeader('type'), 'type'),
    column.money(getItemHeader('price'), 'priceMinor'),
    column.number(getItemHeader('stock'), 'stock'),
    column.number(getItemHeader('lowStockThreshold'), 'lowStockThreshold'),
    column.enum(getItemHeader('status'), 'status'),
  ],
  'stock-movements': [
    column.instant('Time', 'createdAt'),
    column.enum('Type', 'kind'),
    column.number('Change', 'quantity'),
    column.number('Order', 'orderNumber'),
    column.text('By', 'createdByName'),
  ],
  promotions: [
    column.text('Promotion', 'name'),
    column.number('Percent off', ({kind, value}) =>
      kind === 'percent' ? value : null,
    ),
    column.money('Amount off', ({kind, value}) =>
      kind === 'amount' ? value : null,
    ),
    column.instant('Starts', 'startsAt'),
    column.instant('Ends', 'endsAt'),
    column.enum('Status', 'status'),
    column.flag('Archived', 'archived'),
  ],
  orders: [
    column.number('Order', 'number'),
    column.instant('Placed', 'createdAt'),
    column.text('Customer', 'personName'),
    column.enum('Status', 'status'),
    column.text('Items', ({lines}) => formatOrderLines(lines)),
    column.money('Subtotal', 'subtotalMinor'),
    column.text('Promotion', 'promotionName'),
    column.money('Promotion discount', 'promotionDiscountMinor'),
    column.text('Voucher', 'voucherCode'),
    column.money('Voucher discount', 'voucherDiscountMinor'),
    column.money('Total', 'totalMinor'),
    column.enum('Payment method', 'paymentMethod'),
    column.number('Points earned', 'pointsEarned'),
    column.instant('Completed', 'completedAt'),
    column.day('Refunded', 'refundedOn'),
    column.text('Reason for refund', 'refundReason'),
    column.text('Note', 'note'),
  ],
};
