import {periodValue} from '../billing';
import {is} from '../wire';

/** Money by day. Each is also totalled over the period. */
export const dailyFigures = {
  salesMinor: is.integer,
  collectedMinor: is.integer,
};

/** The dashboard's other figures; zero where the module has no such thing. */
export const periodFigures = {
  billedMinor: is.integer,
  activeMembers: is.integer,
  newMembers: is.integer,
  departedMembers: is.integer,
  completedOrders: is.integer,
  openIncidents: is.integer,
  pendingSignatures: is.integer,
};

/** The steps of "Get started". */
export const checklistSteps = [
  'units',
  'catalogue',
  'tiers',
  'people',
  'feeSchedules',
  'invoices',
  'payments',
  'sale',
  'wall',
  'activities',
  'committee',
  'poll',
  'team',
] as const;
export type ChecklistStep = (typeof checklistSteps)[number];

const count = is.integer.optional();

/** What tiles and "Needs you today" show; absent where the role may not read. */
export const overviewFigures = {
  activeItems: count,
  activePeople: count,
  availableVouchers: count,
  badges: count,
  bookingRequests: count,
  currentOfficeTerms: count,
  documentsAwaitingSignature: count,
  draftPosts: count,
  facilities: count,
  latestPostTitle: is.text.optional(),
  lowStockItems: count,
  meetingsAwaitingMinutes: count,
  openIncidents: count,
  openOrders: count,
  openPolls: count,
  ownIncidents: count,
  placedOrders: count,
  pollsAwaitingVote: count,
  expectedVisitors: count,
  lastBilledPeriod: periodValue.optional(),
  openInvoices: count,
  overdueInvoices: count,
  overdueMinor: is.integer.optional(),
  runningPromotions: count,
  tiers: count,
  unassignedIncidents: count,
  units: count,
  unreadThreads: count,
  upcomingBookings: count,
  upcomingEvents: count,
  upcomingMeetings: count,
  waitingPeople: count,
};
