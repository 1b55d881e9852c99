import {
  formatAgeingBand,
  formatInvoiceNumber,
  formatPeriod,
  formatReceiptNumber,
  formatStatementLineNumber,
  getOutstandingMinor,
} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {column} from '../columns';
import type {CsvColumn} from '../columns';
import type {ListColumns} from './ListColumns';

const feeColumns: CsvColumn<Pick<Invoice, 'feeType' | 'period'>>[] = [
  column.text('Fee type', 'feeType'),
  column.text('Period', ({period}) => formatPeriod(period)),
];

const invoiceColumns: CsvColumn<Invoice>[] = [
  column.text('Invoice', ({number}) => formatInvoiceNumber(number)),
  column.text('Billed to', 'debtorName'),
  ...feeColumns,
  column.day('Issued', 'issuedOn'),
  column.day('Due date', 'dueDate'),
  column.money('Amount', 'amountMinor'),
  column.money('Paid', 'paidMinor'),
  column.money('Outstanding', getOutstandingMinor),
  column.enum('Status', 'status'),
];

export const billingColumns: ListColumns<
  | 'invoices'
  | 'defaulters'
  | 'payments'
  | 'statement'
  | 'billing-runs'
  | 'fee-schedules'
  | 'fee-members'
> = {
  invoices: invoiceColumns,
  defaulters: [
    ...invoiceColumns,
    column.number('Days overdue', 'daysOverdue'),
    column.text('Band', ({band}) => formatAgeingBand(band)),
    column.instant('Last reminded', 'lastRemindedAt'),
    column.text('Last note', 'lastNote'),
  ],
  payments: [
    column.text('Receipt', ({number}) => formatReceiptNumber(number)),
    column.day('Date', 'paidOn'),
    column.text('Billed to', 'debtorName'),
    column.text('Invoice', ({invoiceNumber}) =>
      formatInvoiceNumber(invoiceNumber),
    ),
    column.money('Amount', 'amountMinor'),
    column.enum('Method', 'method'),
    column.text('Reference', 'reference'),
    column.flag('Reversed', 'reversed'),
    column.text('Reason for reversal', 'reversalReason'),
  ],
  statement: [
    column.day('Date', 'day'),
    column.enum('Type', 'kind'),
    column.text('Number', formatStatementLineNumber),
    ...feeColumns,
    column.money('Amount', 'amountMinor'),
    column.money('Balance', 'balanceMinor'),
  ],
  'billing-runs': [
    column.instant('Run', 'createdAt'),
    ...feeColumns,
    column.day('Due date', 'dueDate'),
    column.number('Invoices', 'created'),
    column.number('Skipped', 'skipped'),
    column.money('Total', 'totalMinor'),
    column.flag('Automatic', 'automatic'),
    column.text('Reason for voiding', 'voidReason'),
  ],
  'fee-schedules': [
    column.text('Fee', 'name'),
    column.money('Amount', 'amountMinor'),
    column.enum('Cycle', 'cycle'),
    column.flag('All members', 'appliesToAll'),
    column.flag('Billed automatically', 'autoBill'),
    column.number('Days to pay', 'daysToPay'),
    column.flag('Archived', 'archived'),
  ],
  'fee-members': [
    column.text('Name', 'name'),
    column.text('E-mail', 'email'),
    column.flag('Assigned', 'assigned'),
  ],
};
