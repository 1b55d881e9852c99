import {unique} from './unique';

export const invoiceDefaults = {
  period: '2025-05',
  feeType: 'Maintenance',
  amountMinor: 10_000,
  dueDate: '2025-05-31',
};

export const REASON = {reason: 'Entered by mistake'};

export const createUnit = (user, fields) =>
  user.post('/units', {label: unique('A-'), ...fields});

export const createUnits = (user, labels) =>
  Promise.all(labels.map(label => createUnit(user, {label})));

export const createResident = (user, unit, fields) =>
  user.post('/people', {
    name: 'Mira Tan',
    email: `${unique('resident')}@example.com`,
    unitId: unit.id,
    ...fields,
  });

export const createInvoice = (user, fields) =>
  user.post('/invoices', {...invoiceDefaults, ...fields});

export const runBilling = (user, fields) =>
  user.post('/billing-runs', {...invoiceDefaults, ...fields});

export const payInvoice = (user, invoice, amountMinor, fields) =>
  user.post(`/invoices/${invoice.id}/payments`, {
    amountMinor,
    method: 'cash',
    ...fields,
  });

export const voidInvoice = (user, invoice) =>
  user.post(`/invoices/${invoice.id}/void`, REASON);

export const reversePayment = (user, payment) =>
  user.post(`/payments/${payment.id}/reverse`, REASON);

export const createFeeSchedule = (user, fields) =>
  user.post('/fee-schedules', {
    name: 'Membership',
    amountMinor: 12_000,
    cycle: 'annual',
    ...fields,
  });

/** A property workspace with unit A-1 and one 100.00 invoice addressed to it. */
export async function createInvoiceFixture(
  server,
  invoiceFields,
  workspaceFields,
) {
  const office = await server.openOffice('property', workspaceFields);
  const unit = await createUnit(office.owner, {label: 'A-1'});
  const invoice = await createInvoice(office.owner, {
    unitId: unit.id,
    ...invoiceFields,
  });
  return {...office, unit, invoice};
}

/** Inserts units B-1 to B-`unitCount` with one SQL statement. */
export const insertUnits = ({server, id}, unitCount) =>
  server.sql(
    "insert into units (workspace_id, label) select $1, 'B-' || generate_series(1, $2)",
    id,
    unitCount,
  );
