import {countOf, getDaysOverdue, inWords} from '@hallkeep/contract';
import type {Invoice, InvoiceStatus} from '@hallkeep/contract';
import type {Tone} from '../../constants/theme';
import type {Status} from '../common';

const statusTones: Record<InvoiceStatus, Tone> = {
  unpaid: 'blue',
  partial: 'yellow',
  paid: 'green',
  void: 'muted',
};

export function getInvoicePill(invoice: Invoice, today: string): Status {
  const daysOverdue = getDaysOverdue(invoice, today);
  return daysOverdue > 0
    ? {label: `${countOf(daysOverdue, 'day')} late`, tone: 'red'}
    : {label: inWords(invoice.status), tone: statusTones[invoice.status]};
}
