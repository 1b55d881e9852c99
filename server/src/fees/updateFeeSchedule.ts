import type {BodyOf, routes} from '@hallkeep/contract';
import {isNotVoid} from '../billing/invoiceConditions';
import {queryInvoices} from '../billing/invoiceQueries';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {feeSchedules} from './queries';

async function hasInvoices(tx: Write, feeScheduleId: string) {
  const invoice = await queryInvoices(tx)
    .select('id')
    .where('feeScheduleId', '=', feeScheduleId)
    .where(isNotVoid)
    .limit(1)
    .executeTakeFirst();
  return invoice !== undefined;
}

export async function updateFeeSchedule(
  tx: Write,
  id: string,
  {version, ...changes}: BodyOf<typeof routes.updateFeeSchedule>,
) {
  const {cycle} = await feeSchedules.lock(tx, id, version);
  // The periods of two cycles overlap, so members would be billed twice.
  if (changes.cycle && changes.cycle !== cycle && (await hasInvoices(tx, id))) {
    throw refused(
      'This cannot change once the fee has been billed. Add a new fee instead.',
      'cycle',
    );
  }
  return feeSchedules.update(tx, id, changes);
}
