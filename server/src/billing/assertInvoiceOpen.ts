import {formatInvoiceNumber} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {refused} from '../platform/AppError';

/** Throws unless the invoice's status is `unpaid` or `partial`. */
export function assertInvoiceOpen({number, status}: Invoice) {
  if (status === 'void') {
    throw refused(`${formatInvoiceNumber(number)} is void.`);
  }
  if (status === 'paid') {
    throw refused(`${formatInvoiceNumber(number)} is already paid in full.`);
  }
}
