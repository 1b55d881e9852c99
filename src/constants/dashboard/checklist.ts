import {personNouns} from '@hallkeep/contract';
import type {ChecklistStep, Module} from '@hallkeep/contract';
import type {Destination} from '../../navigator/navigation';

export const checklistOf = (
  module: Module,
): Record<ChecklistStep, {label: string; to: Destination}> => ({
  units: {label: 'Add your units', to: ['UnitList']},
  catalogue: {label: 'Add what you sell', to: ['CatalogItemList']},
  tiers: {label: 'Set up tiers and points', to: ['TierList']},
  sale: {label: 'Make your first sale', to: ['CounterSale']},
  people: {label: `Add your ${personNouns[module]}s`, to: ['PersonList']},
  feeSchedules: {label: 'Set your fees', to: ['FeeScheduleList']},
  invoices: {label: 'Run your first billing', to: ['BillingRunList']},
  payments: {label: 'Record a payment', to: ['InvoiceList']},
  wall: {label: 'Post on the wall', to: ['PostList']},
  activities: {label: 'Plan an activity', to: ['ActivityList']},
  committee: {label: 'Name your committee', to: ['Committee']},
  poll: {label: 'Draft your first poll', to: ['PollList']},
  team: {label: 'Invite your team', to: ['Team']},
});
