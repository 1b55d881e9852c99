import {sql} from 'kysely';
import {calculateAreaChargeMinor} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {hasFeeType, isNotVoid} from '../billing/invoiceConditions';
import {invalidField} from '../platform/AppError';
import {equals, hasRowIn} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {executeBillingRun} from './executeBillingRun';
import type {Charge} from './executeBillingRun';

type RunBody = BodyOf<typeof routes.createBillingRun>;

async function loadUnitCharges(
  {db, workspace}: Write,
  {period, feeType, amountMinor, ratePerSqm}: RunBody & {feeType: string},
): Promise<Charge[]> {
  const isBilled = hasRowIn(sql`invoices
    where invoices.workspace_id = ${workspace.id} and debtor_id = units.id
      and period = ${period} and ${hasFeeType(feeType)} and ${isNotVoid}`);
  const units = await db
    .selectFrom('units')
    .select(['id', 'label', 'areaSqm', isBilled.as('alreadyBilled')])
    .where('workspaceId', '=', workspace.id)
    .where(equals('archived', false))
    .orderBy('label')
    .execute();
  return units.map(({id, label, areaSqm, alreadyBilled}) => ({
    unitId: id,
    debtorName: label,
    alreadyBilled,
    amountMinor:
      amountMinor ??
      calculateAreaChargeMinor(areaSqm ?? 0, ratePerSqm!, workspace.currency),
  }));
}

/** Bills every unit that is not archived, at a flat amount or by area. */
export function billUnits(tx: Write, body: RunBody) {
  const {feeType} = body;
  if (tx.workspace.module !== 'property' || !feeType) {
    throw invalidField('feeScheduleId', 'Choose a fee to bill.');
  }
  const options = {...body, feeType, kind: 'units'} as const;
  return executeBillingRun(tx, options, () => loadUnitCharges(tx, options));
}
