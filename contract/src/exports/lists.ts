import {activityRoutes} from '../activities';
import {auditRoutes} from '../audit';
import {billingRoutes} from '../billing';
import {catalogueRoutes} from '../catalogue';
import {committeeRoutes} from '../committee';
import {dashboardRoutes} from '../dashboard';
import {documentRoutes} from '../documents';
import {bookingRoutes, facilityRoutes} from '../facilities';
import {incidentRoutes} from '../incidents';
import {badgeRoutes, pointsRoutes, tierRoutes, voucherRoutes} from '../loyalty';
import {meetingRoutes} from '../meetings';
import {messageRoutes} from '../messages';
import {orderRoutes} from '../orders';
import {peopleRoutes} from '../people';
import {pollRoutes} from '../polls';
import {postRoutes} from '../posts';
import {unitRoutes} from '../units';
import {visitorRoutes} from '../visitors';
import type {Route} from '../wire';
import {workspaceRoutes} from '../workspaces';

/** The list route behind each `{list}.csv`. */
export const exportableLists = {
  attendance: meetingRoutes.listMeetingAttendance,
  audit: auditRoutes.listAudit,
  'badge-awards': badgeRoutes.listBadgeAwards,
  badges: badgeRoutes.listBadges,
  'billing-runs': billingRoutes.listBillingRuns,
  bookings: bookingRoutes.listBookings,
  'catalog-items': catalogueRoutes.listCatalogItems,
  'customer-vouchers': voucherRoutes.listCustomerVouchers,
  defaulters: billingRoutes.listDefaulters,
  'document-trail': documentRoutes.listDocumentTrail,
  documents: documentRoutes.listDocuments,
  'engaged-people': dashboardRoutes.listEngagedPeople,
  facilities: facilityRoutes.listFacilities,
  'fee-members': billingRoutes.listFeeMembers,
  'fee-schedules': billingRoutes.listFeeSchedules,
  incidents: incidentRoutes.listIncidents,
  invoices: billingRoutes.listInvoices,
  meetings: meetingRoutes.listMeetings,
  'member-registrations': activityRoutes.listPersonRegistrations,
  'members-without-account': pollRoutes.listMembersWithoutAccount,
  memberships: workspaceRoutes.listMemberships,
  'office-terms': committeeRoutes.listOfficeTerms,
  orders: orderRoutes.listOrders,
  payments: billingRoutes.listPayments,
  people: peopleRoutes.listPeople,
  points: pointsRoutes.listPointsEntries,
  polls: pollRoutes.listPolls,
  posts: postRoutes.listPosts,
  promotions: catalogueRoutes.listPromotions,
  registrations: activityRoutes.listRegistrations,
  statement: billingRoutes.listStatementLines,
  'stock-movements': catalogueRoutes.listStockMovements,
  threads: messageRoutes.listThreads,
  tiers: tierRoutes.listTiers,
  units: unitRoutes.listUnits,
  visitors: visitorRoutes.listVisitors,
  voters: pollRoutes.listPollVoters,
  'voucher-issues': voucherRoutes.listVoucherIssues,
  vouchers: voucherRoutes.listVouchers,
} as const;

export type ExportableList = keyof typeof exportableLists;

export const exportableListNames = Object.keys(
  exportableLists,
) as ExportableList[];

export const findExportableList = (route: Route) =>
  exportableListNames.find(name => exportableLists[name] === route);

/** True for a list that belongs to one record, such as a poll's voters. */
export const isNestedList = (list: ExportableList): boolean =>
  exportableLists[list].path.includes('/:id/');
