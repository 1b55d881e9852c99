import {shiftDay} from '@hallkeep/contract';
import * as billing from '../support/billing';
import {unique} from '../support/unique';

const paymentBody = {amountMinor: 100, method: 'transfer', reference: 'TRF 1'};

const restrictToOrg = sample => Object.assign(sample, {modules: ['org']});

const getDebtorFields = ({unitId, personId}) =>
  unitId ? {unitId} : {personId};

/** Extends the request of `sample` with `body`. */
const addBody = (sample, body) => async (office, caller) => ({
  ...(await sample(office, caller)),
  body,
});

export const listInvoices = () => ({query: {status: 'unpaid'}});

export async function getInvoice(office, caller) {
  const {id} = await billing.createInvoice(office.owner, {
    ...getDebtorFields(caller),
    dueDate: shiftDay(office.today(), -45),
  });
  return {id};
}

export const createInvoice = (_, caller) => ({
  body: {...billing.invoiceDefaults, ...getDebtorFields(caller)},
});

export const updateInvoice = addBody(getInvoice, {
  version: 1,
  dueDate: '2025-06-30',
});

export const voidInvoice = addBody(getInvoice, billing.REASON);

export const listPayments = () => ({query: {method: 'cash'}});

export const listInvoicePayments = getInvoice;

export async function getPayment(office, caller) {
  const invoice = await getInvoice(office, caller);
  const {payment} = await billing.payInvoice(office.owner, invoice, 100);
  return {id: payment.id};
}

export const recordPayment = addBody(getInvoice, paymentBody);

export const reversePayment = addBody(getPayment, billing.REASON);

export async function getDebtor(office, caller) {
  await getPayment(office, caller);
  return {id: caller.unitId ?? caller.personId};
}

export const listStatementLines = getDebtor;

export const recordLumpSum = addBody(getDebtor, paymentBody);

export const listDefaulters = () => ({query: {band: '31-60'}});

export const getBandTotals = () => ({});

export const remindBand = () => ({body: {band: '61-90'}});

export const remindInvoice = getInvoice;

export const listReminders = getInvoice;

export const listInvoiceContacts = getInvoice;

export const listFollowUps = getInvoice;

export const createFollowUp = addBody(getInvoice, {
  note: 'Will pay on Friday.',
});

export async function deleteFollowUp(office, caller) {
  const {id: invoiceId, body} = await createFollowUp(office, caller);
  const {id} = await caller.post(`/invoices/${invoiceId}/follow-ups`, body);
  return {id};
}

export const listFeeSchedules = restrictToOrg((_, {personId}) => ({
  query: {personId},
}));

export const getFeeSchedule = restrictToOrg(async ({owner}) => {
  const {id} = await billing.createFeeSchedule(owner, {appliesToAll: false});
  return {id};
});

export const createFeeSchedule = restrictToOrg(() => ({
  body: {name: 'Locker', amountMinor: 500, cycle: 'monthly'},
}));

export const updateFeeSchedule = restrictToOrg(
  addBody(getFeeSchedule, {version: 1, amountMinor: 15_000}),
);

export const listFeeMembers = getFeeSchedule;

export const setFeeAssignments = restrictToOrg(async (office, {personId}) => ({
  ...(await getFeeSchedule(office)),
  body: {personIds: [personId], assigned: true},
}));

export const listBillingRuns = () => ({});

export async function createBillingRun(office) {
  const fee =
    office.module === 'org'
      ? {feeScheduleId: (await getFeeSchedule(office)).id}
      : {feeType: unique('Levy '), ratePerSqm: '2.35'};
  return {body: {...fee, period: '2025', dueDate: office.today()}};
}

export async function getBillingRun(office) {
  const {body} = await createBillingRun(office);
  const {id} = await office.owner.post('/billing-runs', body);
  return {id};
}

export const updateBillingRun = addBody(getBillingRun, {
  version: 1,
  dueDate: '2025-07-15',
});

export const voidBillingRun = addBody(getBillingRun, billing.REASON);

export const createLateChargeRun = office => ({
  body: {period: '2025-05', dueDate: office.today(), percent: 1.5},
});
