import {
  formatInvoiceNumber,
  getOutstandingMinor,
  routes,
  toMajor,
} from '@hallkeep/contract';
import type {ImportKind} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

const uploadCsv = (
  {call}: DemoOffice,
  kind: ImportKind,
  fileName: string,
  lines: string[],
) =>
  call('manager', routes.createImport, {
    body: {kind},
    file: new File([lines.join('\n')], fileName),
  });

/** Leaves a statement of recent transfers ready to confirm. */
export async function seedBankStatement(office: DemoOffice) {
  const {call, day, travelTo, workspace} = office;
  travelTo(0, '08:30');
  const {items: invoices} = await call('manager', routes.listInvoices, {
    query: {status: 'unpaid', limit: 6},
  });
  const transfers = invoices.map((invoice, index) => {
    const reference =
      index % 2
        ? formatInvoiceNumber(invoice.number)
        : invoice.debtorName.toUpperCase();
    const amount = toMajor(getOutstandingMinor(invoice), workspace.currency);
    return `${day(0)},TRANSFER ${reference},,${amount}`;
  });
  await uploadCsv(office, 'bank-statement', 'Current account.csv', [
    'Date,Description,Debit,Credit',
    `${day(-2)},CITY WATER,412.60,`,
    `${day(-1)},CASH DEPOSIT,,20.00`,
    ...transfers,
  ]);
}

/** Leaves a supplier's price list in preview, with one row to correct. */
export async function seedPriceListImport(office: DemoOffice) {
  office.travelTo(0, '08:30');
  await uploadCsv(office, 'catalog-items', 'New teas.csv', [
    'Item name,Price,Quantity',
    'Jasmine green tea 100 g,8.50,24',
    'Smoked black tea 100 g,9.00,18',
    'Glass teapot,ask supplier,6',
  ]);
}
