import {
  DEFAULT_DAYS_TO_PAY,
  MAX_PAGE_SIZE,
  daysBetween,
  getCyclePeriod,
  getMonthPeriod,
  routes,
  shiftDay,
} from '@hallkeep/contract';
import type {BodyOf} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

type RunBody = Omit<BodyOf<typeof routes.createBillingRun>, 'dueDate'>;

const BILLED_MONTH_COUNT = 4;
const PAYMENT_WINDOW_DAYS = 24;
// A run in the last week gives the dashboard figures on any day of the month.
const RECENT_RUN_DAY_OFFSET = -6;
const RECENT_PAYMENT_WINDOW_DAYS = 9;

/** Day offsets from today of the first days of recent months, oldest first. */
function getMonthStartOffsets({day}: DemoOffice) {
  const offsets: number[] = [];
  let offset = 0;
  while (offsets.length < BILLED_MONTH_COUNT) {
    offset = daysBetween(day(0), `${getMonthPeriod(day(offset))}-01`);
    offsets.unshift(offset);
    offset -= 1;
  }
  return offsets;
}

/** Runs billing on a past day, then records the payments that have arrived since. */
async function billAndCollect(
  {call, day, travelTo}: DemoOffice,
  dayOffset: number,
  body: RunBody,
  paymentWindowDays = PAYMENT_WINDOW_DAYS,
) {
  const issuedOn = day(dayOffset);
  travelTo(dayOffset, '08:00');
  const run = await call('manager', routes.createBillingRun, {
    body: {...body, dueDate: shiftDay(issuedOn, DEFAULT_DAYS_TO_PAY)},
  });
  const {items: invoices} = await call('manager', routes.listInvoices, {
    query: {billingRunId: run.id, limit: MAX_PAGE_SIZE},
  });

  travelTo(dayOffset + paymentWindowDays, '16:00');
  for (const [index, {id, number, amountMinor}] of invoices.entries()) {
    const paidAt = shiftDay(issuedOn, (index * 7) % paymentWindowDays);
    const isDefaulter = index % 17 === 4;
    const isCash = index % 5 === 3;
    if (!isDefaulter && paidAt <= day(0)) {
      await call('staff', routes.recordPayment, {
        id,
        body: {
          amountMinor:
            number % 23 === 2 ? Math.round(amountMinor / 2) : amountMinor,
          method: isCash ? 'cash' : 'transfer',
          reference: isCash ? null : `TRF ${88_000 + number * 13}`,
          paidAt,
        },
      });
    }
  }
}

async function setPaymentInstructions({call, workspace}: DemoOffice) {
  const {version} = await call('owner', routes.getWorkspace, {});
  const paymentInstructions = `Transfer to ${workspace.name}, account 0042 118 7730, quoting your invoice number.`;
  await call('owner', routes.updateWorkspace, {
    body: {version, paymentInstructions},
  });
}

export async function seedUnitBilling(office: DemoOffice) {
  const {call, day} = office;
  await setPaymentInstructions(office);
  for (const offset of getMonthStartOffsets(office)) {
    await billAndCollect(office, offset, {
      period: getMonthPeriod(day(offset)),
      feeType: 'Maintenance',
      ratePerSqm: '1.8',
    });
  }
  await billAndCollect(
    office,
    RECENT_RUN_DAY_OFFSET,
    {
      period: getMonthPeriod(day(RECENT_RUN_DAY_OFFSET)),
      feeType: 'Sinking fund',
      ratePerSqm: '4.5',
    },
    RECENT_PAYMENT_WINDOW_DAYS,
  );

  const {items: defaulters} = await call('staff', routes.listDefaulters, {});
  const {id} = defaulters[0]!;
  await call('staff', routes.remindInvoice, {id});
  await call('staff', routes.createFollowUp, {
    id,
    body: {note: 'Spoke by phone. Will clear the arrears in two instalments.'},
  });
}

export async function seedMemberFees(office: DemoOffice) {
  const {call, day, people} = office;
  await setPaymentInstructions(office);
  const membership = await call('manager', routes.createFeeSchedule, {
    body: {name: 'Membership', amountMinor: 24_000, cycle: 'annual'},
  });
  const boatRack = await call('manager', routes.createFeeSchedule, {
    body: {
      name: 'Boat rack',
      amountMinor: 3500,
      cycle: 'monthly',
      appliesToAll: false,
      autoBill: true,
    },
  });
  await call('manager', routes.setFeeAssignments, {
    id: boatRack.id,
    body: {personIds: people.slice(0, 12).map(({id}) => id), assigned: true},
  });

  for (const [index, offset] of getMonthStartOffsets(office).entries()) {
    const {id: feeScheduleId, cycle} = index === 0 ? membership : boatRack;
    await billAndCollect(office, offset, {
      feeScheduleId,
      period: getCyclePeriod(cycle, day(offset)),
    });
  }

  const levy = await call('manager', routes.createFeeSchedule, {
    body: {name: 'Regatta levy', amountMinor: 6000, cycle: 'once'},
  });
  await billAndCollect(
    office,
    RECENT_RUN_DAY_OFFSET,
    {
      feeScheduleId: levy.id,
      period: getCyclePeriod(levy.cycle, day(RECENT_RUN_DAY_OFFSET)),
    },
    RECENT_PAYMENT_WINDOW_DAYS,
  );
}
