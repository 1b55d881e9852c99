import {personNouns} from '@hallkeep/contract';
import type {ChecklistStep, Module} from '@hallkeep/contract';
import type {Destination} from '../../navigator/navigation';

interface StepLink {
  label: string;
  to: Destination;
  /** Opened in place of `to` while the step is not done. */
  form?: Destination;
}

export const getStepLinks = (
  module: Module,
): Record<ChecklistStep, StepLink> => ({
  units: {label: 'Add your units', to: ['UnitList']},
  catalogue: {label: 'Add what you sell', to: ['CatalogItemList']},
  tiers: {label: 'Set up tiers and points', to: ['TierList']},
  sale: {label: 'Make your first sale', to: ['CounterSale']},
  people: {label: `Add your ${personNouns[module]}s`, to: ['PersonList']},
  feeSchedules: {
    label: 'Set your fees',
    to: ['FeeScheduleList'],
    form: ['FeeScheduleForm'],
  },
  invoices: {
    label: 'Run your first billing',
    to: ['BillingRunList'],
    form: module === 'property' ? ['UnitRunForm'] : undefined,
  },
  payments: {label: 'Record a payment', to: ['InvoiceList']},
  wall: {
    label: 'Post on the wall',
    to: ['PostList'],
    form: ['PostForm', {kind: 'wall'}],
  },
  activities: {
    label: 'Plan an activity',
    to: ['ActivityList'],
    form: ['PostForm', {kind: 'event'}],
  },
  committee: {label: 'Name your committee', to: ['Committee']},
  poll: {label: 'Draft your first poll', to: ['PollList'], form: ['PollForm']},
  team: {label: 'Invite your team', to: ['Team']},
});
