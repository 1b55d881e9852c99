import {countOf, mayApprove} from '@hallkeep/contract';
import type {Overview, Permission} from '@hallkeep/contract';
import type {IconName} from '../../components/common';
import type {Destination} from '../../navigator/navigation';
import type {OpenWorkspace} from '../../providers/workspaceContext';
import type {Tone} from '../theme';

interface Need {
  /** The row shows while this figure is above zero. */
  count: keyof Overview;
  permission: Permission;
  icon: IconName;
  tone: Tone;
  title(count: number): string;
  detail(overview: Overview, workspace: OpenWorkspace): string;
  to: Destination;
}

/** The rows of "Needs you today", most pressing first. */
export const needs: Need[] = [
  {
    count: 'overdueInvoices',
    permission: 'invoices:read',
    icon: 'clock-alert',
    tone: 'red',
    title: count => `${countOf(count, 'invoice')} overdue`,
    detail: ({overdueMinor = 0}, {money}) =>
      `${money(overdueMinor)} outstanding`,
    to: ['DefaulterList'],
  },
  {
    count: 'openOrders',
    permission: 'orders:work',
    icon: 'cart',
    tone: 'blue',
    title: count => countOf(count, 'open order'),
    detail: ({placedOrders}) =>
      placedOrders ? `${placedOrders} to accept` : 'All accepted',
    to: ['OrderList'],
  },
  {
    count: 'documentsAwaitingSignature',
    permission: 'documents:read',
    icon: 'draw-pen',
    tone: 'purple',
    title: count => `${countOf(count, 'document')} to sign`,
    detail: () => 'It is your turn',
    to: ['DocumentList', {outForSigning: true}],
  },
  {
    count: 'lowStockItems',
    permission: 'catalogue:read',
    icon: 'package-variant',
    tone: 'yellow',
    title: count => `${countOf(count, 'item')} low on stock`,
    detail: () => 'See what to reorder',
    to: ['CatalogItemList', {lowStock: true}],
  },
  {
    count: 'unassignedIncidents',
    permission: 'incidents:work',
    icon: 'alert-circle',
    tone: 'red',
    title: count => countOf(count, 'new incident'),
    detail: () => 'Nobody is assigned yet',
    to: ['IncidentList', {filter: 'open'}],
  },
  {
    count: 'ownIncidents',
    permission: 'incidents:work',
    icon: 'account-hard-hat',
    tone: 'yellow',
    title: count => `${countOf(count, 'incident')} assigned to you`,
    detail: () => 'Not resolved yet',
    to: ['IncidentList', {filter: 'own'}],
  },
  {
    count: 'bookingRequests',
    permission: 'bookings:work',
    icon: 'calendar-question',
    tone: 'blue',
    title: count => countOf(count, 'booking request'),
    detail: () => 'Approve or decline',
    to: ['BookingList', {filter: 'requests'}],
  },
  {
    count: 'waitingPeople',
    permission: 'people:work',
    icon: 'account-clock',
    tone: 'yellow',
    title: count => `${countOf(count, 'person', 'people')} waiting`,
    detail: (_, workspace) =>
      mayApprove(workspace) ? 'Approve or decline' : 'The committee decides',
    to: ['PersonList', {needsApproval: true}],
  },
  {
    count: 'unreadThreads',
    permission: 'messages:work',
    icon: 'forum',
    tone: 'blue',
    title: count => countOf(count, 'unread conversation'),
    detail: () => 'Read and reply',
    to: ['ThreadList', {unread: true}],
  },
  {
    count: 'meetingsAwaitingMinutes',
    permission: 'polls:full',
    icon: 'gavel',
    tone: 'yellow',
    title: count => `${countOf(count, 'meeting')} without minutes`,
    detail: () => 'Prepare and send them for signing',
    to: ['MeetingList', {awaitingMinutes: true}],
  },
  {
    count: 'pollsAwaitingVote',
    permission: 'polls:read',
    icon: 'vote',
    tone: 'purple',
    title: count => `${countOf(count, 'poll')} to vote in`,
    detail: () => 'Cast your ballot before the close',
    to: ['PollList', {status: 'open'}],
  },
];
