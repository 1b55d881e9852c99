import {sql} from 'kysely';
import type {BillingRun, BodyOf, routes} from '@hallkeep/contract';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import {takeNumbers} from '../platform/database/numbers';
import type {Write} from '../platform/scopes';
import {units} from '../units/queries';
import {invoices} from './invoiceQueries';

export const INVOICE_SERIES = 'invoices';

type InvoiceBody = BodyOf<typeof routes.createInvoice>;

export interface NewInvoice extends InvoiceBody {
  /** Defaults to today. Residents who moved in later neither see it nor get its reminders. */
  issuedOn?: string;
  overdueInvoiceId?: string;
}

/** Blocks other invoice inserts until commit. Call it before a duplicate check. */
export const lockInvoiceSeries = (tx: Write) =>
  takeNumbers(tx, INVOICE_SERIES, 0);

/** Inserts any number of invoices in two statements, numbered in order. Returns the id of one of them. */
export async function createInvoices(
  tx: Write,
  newInvoices: NewInvoice[],
  run?: Pick<BillingRun, 'id' | 'feeScheduleId'>,
) {
  const firstNumber = await takeNumbers(tx, INVOICE_SERIES, newInvoices.length);
  const lastNumber = firstNumber + newInvoices.length - 1;
  const {rows} = await sql<{id: string}>`
    with inserted as (
      insert into invoices (
        workspace_id, number, sort_key, unit_id, person_id, period, fee_type, amount_minor,
        issued_on, due_date, overdue_invoice_id, billing_run_id, fee_schedule_id)
      select ${tx.workspace.id}, ${firstNumber} + (ordinality - 1), ${lastNumber} - (ordinality - 1),
        "unitId", "personId", period, "feeType", "amountMinor", coalesce("issuedOn", ${tx.today}),
        "dueDate", "overdueInvoiceId", ${run?.id ?? null}, ${run?.feeScheduleId ?? null}
      from rows from (json_to_recordset(${JSON.stringify(newInvoices)}) as (
        "unitId" uuid, "personId" uuid, period text, "feeType" text, "amountMinor" bigint,
        "issuedOn" date, "dueDate" date, "overdueInvoiceId" uuid)) with ordinality
      returning id)
    select id from inserted limit 1`.execute(tx.db);
  tx.announce(
    'invoices',
    newInvoices.map(({unitId, personId}) => unitId ?? personId),
  );
  return rows[0]?.id;
}

export async function createInvoice(tx: Write, body: InvoiceBody) {
  const {unitId, personId} = body;
  if (unitId && (await units.get(tx, unitId)).archived) {
    throw refused('This unit is archived.', 'unitId');
  }
  if (personId && (await people.get(tx, personId)).archived) {
    throw refused('This person is archived.', 'personId');
  }
  const id = await createInvoices(tx, [body]);
  return invoices.get(tx, id!);
}
