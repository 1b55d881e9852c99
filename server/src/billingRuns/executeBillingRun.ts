import {MAX_AMOUNT_MINOR} from '@hallkeep/contract';
import type {BillingRun, BillingRunResult} from '@hallkeep/contract';
import {createInvoices, lockInvoiceSeries} from '../billing/createInvoices';
import type {NewInvoice} from '../billing/createInvoices';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {billingRuns} from './queries';

const SAMPLE_CHARGE_COUNT = 5;

/** An invoice that a run creates unless it is already billed or its amount is zero. */
export interface Charge extends Pick<
  NewInvoice,
  'unitId' | 'personId' | 'amountMinor' | 'overdueInvoiceId'
> {
  debtorName: string;
  alreadyBilled: boolean;
}

type RunOptions = Pick<BillingRun, 'kind' | 'period' | 'feeType' | 'dueDate'> &
  Partial<
    Pick<
      BillingRun,
      'amountMinor' | 'ratePerSqm' | 'percent' | 'feeScheduleId' | 'automatic'
    >
  > & {preview?: boolean};

const runDefaults = {
  amountMinor: null,
  ratePerSqm: null,
  percent: null,
  feeScheduleId: null,
  automatic: false,
  voidReason: null,
};

function sumCharges(charges: Charge[]) {
  const totalMinor = charges.reduce(
    (sum, {amountMinor}) => sum + amountMinor,
    0,
  );
  if (
    !Number.isSafeInteger(totalMinor) ||
    charges.some(({amountMinor}) => amountMinor > MAX_AMOUNT_MINOR)
  ) {
    throw refused('These amounts are too large to bill.');
  }
  return totalMinor;
}

/** Previews or stores a run of any kind. The statement count is independent of its size. */
export async function executeBillingRun(
  tx: Write,
  {preview, ...options}: RunOptions,
  loadCharges: () => Promise<Charge[]>,
): Promise<BillingRunResult> {
  if (!preview) {
    await lockInvoiceSeries(tx);
  }
  const charges = await loadCharges();
  const unbilled = charges.filter(({alreadyBilled}) => !alreadyBilled);
  const billable = unbilled.filter(({amountMinor}) => amountMinor > 0);
  const firstCharges = billable.slice(0, SAMPLE_CHARGE_COUNT);
  const summary = {
    ...runDefaults,
    ...options,
    created: billable.length,
    skipped: charges.length - unbilled.length,
    unbillable: unbilled
      .filter(({amountMinor}) => amountMinor === 0)
      .map(({debtorName}) => debtorName),
    totalMinor: sumCharges(billable),
  };
  const isEmptyAutomaticRun = summary.automatic && billable.length === 0;
  if (preview || isEmptyAutomaticRun) {
    return {...summary, firstCharges};
  }

  const run = await billingRuns.insert(tx, {...summary, issuedOn: tx.today});
  const {period, feeType, dueDate} = run;
  await createInvoices(
    tx,
    billable.map(({unitId, personId, amountMinor, overdueInvoiceId}) => ({
      unitId,
      personId,
      amountMinor,
      overdueInvoiceId,
      period,
      feeType,
      dueDate,
    })),
    run,
  );
  return {...run, firstCharges};
}
