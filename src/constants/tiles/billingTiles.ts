import {formatNumber, formatPeriod} from '@hallkeep/contract';
import type {Tile} from './Tile';

export const feeSchedulesTile: Tile = {
  label: 'Fees',
  icon: 'calendar-sync',
  colour: 'orange',
  permission: 'billing:read',
  to: ['FeeScheduleList'],
  caption: () => 'Schedules',
};

export const billingTiles: Tile[] = [
  {
    label: 'Billing runs',
    icon: 'playlist-plus',
    colour: 'green',
    permission: 'billing:read',
    to: ['BillingRunList'],
    caption: ({lastBilledPeriod}, {today}) =>
      lastBilledPeriod
        ? `${formatPeriod(lastBilledPeriod, today)} is billed`
        : 'None yet',
  },
  {
    label: 'Invoices',
    icon: 'receipt-text',
    colour: 'blue',
    permission: 'invoices:read',
    to: ['InvoiceList'],
    caption: ({openInvoices = 0}) => `${formatNumber(openInvoices)} to collect`,
  },
  {
    label: 'Defaulters',
    icon: 'clock-alert',
    colour: 'red',
    permission: 'invoices:read',
    to: ['DefaulterList'],
    caption: ({overdueInvoices = 0}) =>
      `${formatNumber(overdueInvoices)} overdue`,
  },
  {
    label: 'Payments',
    icon: 'cash-check',
    colour: 'yellow',
    permission: 'invoices:read',
    to: ['PaymentList'],
    caption: () => 'Receipts',
  },
];
