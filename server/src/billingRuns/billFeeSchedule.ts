import {sql} from 'kysely';
import {isAnnualPeriod} from '@hallkeep/contract';
import type {FeeSchedule} from '@hallkeep/contract';
import {hasFeeType, isNotVoid} from '../billing/invoiceConditions';
import {isFeeAssigned} from '../fees/queries';
import {isActivePerson} from '../people/queries';
import {invalidField, refused} from '../platform/AppError';
import {always, equals, hasRowIn} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {executeBillingRun} from './executeBillingRun';
import type {Charge} from './executeBillingRun';

interface FeeRunOptions {
  period: string;
  dueDate: string;
  automatic: boolean;
  preview?: boolean;
}

async function loadMemberCharges(
  tx: Write,
  schedule: FeeSchedule,
  {period, automatic}: FeeRunOptions,
): Promise<Charge[]> {
  // A single or imported invoice under the schedule's name also counts as billed,
  // and so does a void one if the run is automatic.
  const isBilled = hasRowIn(sql`invoices
    where invoices.workspace_id = ${tx.workspace.id} and debtor_id = people.id
      and coalesce(fee_schedule_id = ${schedule.id}, ${hasFeeType(schedule.name)})
      and ${schedule.cycle === 'once' ? always : equals('period', period)}
      and ${automatic ? always : isNotVoid}`);
  const members = await tx.db
    .selectFrom('people')
    .select([
      'id as personId',
      'name as debtorName',
      isBilled.as('alreadyBilled'),
    ])
    .where('workspaceId', '=', tx.workspace.id)
    .where(isActivePerson)
    .where(
      schedule.appliesToAll
        ? always
        : isFeeAssigned(tx, schedule.id, sql.ref('people.id')),
    )
    .orderBy('name')
    .execute();
  return members.map(member => ({
    ...member,
    amountMinor: schedule.amountMinor,
  }));
}

/** Bills the active members to whom `schedule` applies. The caller holds its row lock. */
export function billFeeSchedule(
  tx: Write,
  schedule: FeeSchedule,
  options: FeeRunOptions,
) {
  const {id, name, amountMinor, cycle, archived} = schedule;
  if (archived) {
    throw refused(`${name} is archived.`, 'feeScheduleId');
  }
  if (cycle === 'annual' && !isAnnualPeriod(options.period)) {
    throw invalidField('period', 'Choose a whole year for an annual fee.');
  }
  if (cycle === 'monthly' && isAnnualPeriod(options.period)) {
    throw invalidField('period', 'Choose a month for a monthly fee.');
  }
  return executeBillingRun(
    tx,
    {
      ...options,
      kind: 'fee_schedule',
      feeScheduleId: id,
      feeType: name,
      amountMinor,
    },
    () => loadMemberCharges(tx, schedule, options),
  );
}
