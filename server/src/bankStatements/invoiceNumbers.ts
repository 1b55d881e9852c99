import type {Credit} from '../imports/types';
import {splitTokens} from '../imports/worker/text';

const INVOICE_NUMBER = /\binv(?:oice)?(?: no| nr| number)? (\d+)/g;

/** The invoice numbers that a tokenised description cites, in order. */
export const findInvoiceNumbers = (tokens: string[]) =>
  [...tokens.join(' ').matchAll(INVOICE_NUMBER)]
    .map(([, digits]) => Number(digits))
    .filter(Number.isSafeInteger);

export const listCitedInvoiceNumbers = (credits: Credit[]) =>
  credits.flatMap(({description}) =>
    findInvoiceNumbers(splitTokens(description)),
  );
