import {formatMoneyShort, formatNumber, personNouns} from '@hallkeep/contract';
import type {Dashboard, Permission} from '@hallkeep/contract';
import type {Kpi} from '../../components/common';
import type {Destination} from '../../navigator/navigation';
import type {OpenWorkspace} from '../../providers/workspaceContext';

export type DashboardKpi = Kpi & {permission: Permission; to: Destination};

/** Payments of earlier invoices can exceed what was billed in the period. */
function describeCollections(
  {collectedMinor, billedMinor}: Dashboard,
  currency: string,
) {
  const billed = `${formatMoneyShort(billedMinor, currency)} billed`;
  return collectedMinor > billedMinor
    ? `Collected · ${billed}`
    : `of ${billed}`;
}

/** Every card. The dashboard shows those that the role may read in this module. */
export const getKpis = (
  figures: Dashboard,
  {currency, module}: OpenWorkspace,
): DashboardKpi[] => [
  {
    permission: 'invoices:read',
    icon: 'cash-multiple',
    tone: 'green',
    value: formatMoneyShort(figures.collectedMinor, currency),
    label: describeCollections(figures, currency),
    to: ['PaymentList', {from: figures.from}],
  },
  {
    permission: 'orders:read',
    icon: 'cash-register',
    tone: 'green',
    value: formatMoneyShort(figures.salesMinor, currency),
    label: 'Sales',
    to: ['SalesList', {from: figures.from}],
  },
  {
    permission: 'orders:read',
    icon: 'cart-check',
    tone: 'purple',
    value: formatNumber(figures.completedOrders),
    label: 'Completed orders',
    to: ['SalesList', {from: figures.from}],
  },
  {
    permission: 'people:read',
    icon: 'account-group',
    tone: 'blue',
    value: formatNumber(figures.activeMembers),
    label: `Active ${personNouns[module]}s`,
    to: ['PersonList', {status: 'active'}],
  },
  {
    permission: 'incidents:read',
    icon: 'alert-circle',
    tone: 'red',
    value: formatNumber(figures.openIncidents),
    label: 'Open incidents',
    to: ['IncidentList'],
  },
  {
    permission: 'orders:read',
    icon: 'account-heart',
    tone: 'red',
    value: formatNumber(figures.engagedPeople),
    label: 'Engaged customers',
    compact: true,
    to: ['EngagedPersonList', {from: figures.from, to: figures.to}],
  },
  {
    permission: 'activities:read',
    icon: 'account-plus',
    tone: 'green',
    value: formatNumber(figures.newMembers),
    label: 'New members',
    compact: true,
    to: [
      'PersonList',
      {status: 'active', joinedFrom: figures.from, joinedTo: figures.to},
    ],
  },
  {
    permission: 'activities:read',
    icon: 'account-minus',
    tone: 'red',
    value: formatNumber(figures.departedMembers),
    label: 'Departed',
    compact: true,
    to: ['PersonList', {leftFrom: figures.from, leftTo: figures.to}],
  },
  {
    permission: 'activities:read',
    icon: 'hand-wave',
    tone: 'purple',
    value: formatNumber(figures.engagedPeople),
    label: 'Took part',
    to: ['EngagedPersonList', {from: figures.from, to: figures.to}],
  },
  {
    permission: 'documents:read',
    icon: 'file-sign',
    tone: 'purple',
    value: formatNumber(figures.pendingSignatures),
    label: 'Pending signatures',
    to: ['DocumentList', {outForSigning: true}],
  },
];
