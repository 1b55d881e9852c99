import {
  can,
  dayIn,
  reportDefinitions,
  reportNames,
  routes,
  shiftDay,
} from '@hallkeep/contract';
import type {Permission, Seat} from '@hallkeep/contract';
import {testLogins} from '../demo/logins';
import {loadFirstId, loadFirstItem, loadRecord} from './Visit';
import type {ParamsLoader, Visit} from './Visit';

const loadLastWeek: ParamsLoader = async ({workspace}) => {
  const to = dayIn(Date.now(), workspace.timeZone);
  return {from: shiftDay(to, -6), to};
};
const loadAuditEntry: ParamsLoader = async context => {
  const entry = await loadFirstItem(routes.listAudit, {action: 'update'})(
    context,
  );
  return entry && {entry};
};

const loadBadgeId = loadFirstId(routes.listBadges);
const loadBankImportId = loadFirstId(routes.listImports, {
  kind: 'bank-statement',
});
const loadDraftId = loadFirstId(routes.listDocuments, {status: 'drafted'});
const loadDraft = loadRecord('document', routes.getDocument, loadDraftId);
const loadEventId = loadFirstId(routes.listPosts, {
  kind: 'event',
  status: 'published',
});
const loadFeeScheduleId = loadFirstId(routes.listFeeSchedules);
const loadImportId = loadFirstId(routes.listImports);
const loadInvoiceId = loadFirstId(routes.listInvoices, {status: 'unpaid'});
const loadItemId = loadFirstId(routes.listCatalogItems, {lowStock: true});
const loadMeetingId = loadFirstId(routes.listMeetings);
const loadOpenPollId = loadFirstId(routes.listPolls, {status: 'open'});
const loadPersonId = loadFirstId(routes.listPeople, {
  q: testLogins.member.name,
});
const loadSignedDocumentId = loadFirstId(routes.listDocuments, {
  status: 'signed',
});
const loadTierId = loadFirstId(routes.listTiers);
const loadVoucherId = loadFirstId(routes.listVouchers, {status: 'available'});

interface VisitGroup {
  /** A role needs all of these to reach the screens. */
  permissions: Permission[];
  visits: Visit[];
}

// prettier-ignore
const visitGroups: VisitGroup[] = [
  {permissions: [], visits: [
    {screen: 'More'},
    {screen: 'Profile'},
    {screen: 'SessionList'},
    {screen: 'DeleteAccount'},
    {screen: 'ConfirmDeletion', loadParams: async () => ({waitSeconds: 0})},
    {screen: 'WorkspacePicker'},
    {screen: 'CreateWorkspace'},
    {screen: 'JoinWorkspace'},
  ]},
  {permissions: ['settings:read'], visits: [
    {screen: 'WorkspaceSettings'},
    {screen: 'JoinCode'},
    {screen: 'UnsentMailList'},
  ]},
  {permissions: ['settings:full'], visits: [{screen: 'WorkspaceForm'}]},
  {permissions: ['team:work'], visits: [
    {screen: 'Team'},
    {screen: 'Invite'},
    {screen: 'Membership', loadParams: loadFirstId(routes.listMemberships, {role: 'staff'})},
  ]},
  {permissions: ['audit:read'], visits: [
    {screen: 'AuditLog'},
    {screen: 'AuditLog', variant: 'filter', taps: ['Filter']},
    {screen: 'AuditEntry', loadParams: loadAuditEntry},
    {screen: 'VerifyHistory'},
    {screen: 'CheckBooks'},
  ]},
  {permissions: ['oversight:full'], visits: [
    {screen: 'NewImport'},
    {screen: 'ImportList'},
    {screen: 'Import', loadParams: loadImportId},
    {screen: 'ImportProblemList', loadParams: loadImportId},
    {screen: 'BankLineList', loadParams: loadBankImportId},
  ]},
  {permissions: ['dashboard:read'], visits: [
    {screen: 'EngagedPersonList', loadParams: loadLastWeek},
    {screen: 'ReportList'},
  ]},
  ...reportNames.map(name => ({permissions: [reportDefinitions[name].permission], visits: [
    {screen: 'Report', variant: name, loadParams: async () => ({name})},
  ]})),

  {permissions: ['people:read'], visits: [
    {screen: 'PersonList'},
    {screen: 'Person', loadParams: loadPersonId},
  ]},
  {permissions: ['people:work'], visits: [
    {screen: 'PersonForm'},
    {screen: 'Approval'},
  ]},
  {permissions: ['posts:readOwn'], visits: [
    {screen: 'Post', loadParams: loadFirstId(routes.listPosts, {kind: 'announcement', status: 'published'})},
    {screen: 'Post', variant: 'event', loadParams: loadEventId},
    {screen: 'ActivityList'},
  ]},
  {permissions: ['posts:work'], visits: [
    {screen: 'PostList'},
    {screen: 'PostForm', loadParams: async () => ({})},
    {screen: 'PostForm', variant: 'event', loadParams: async () => ({kind: 'event'})},
  ]},
  {permissions: ['messages:readOwn'], visits: [
    {screen: 'Thread', loadParams: loadFirstId(routes.listThreads)},
  ]},
  {permissions: ['messages:work'], visits: [{screen: 'ThreadList'}]},
  {permissions: ['documents:readOwn'], visits: [
    {screen: 'Document', variant: 'completed', loadParams: loadFirstId(routes.listDocuments, {status: 'completed'})},
  ]},
  {permissions: ['documents:work'], visits: [
    {screen: 'DocumentList', loadParams: async () => ({outForSigning: true})},
    {screen: 'NewDocument'},
    {screen: 'Document', variant: 'draft', loadParams: loadDraftId},
    {screen: 'Document', variant: 'signer', loadParams: loadDraftId, taps: ['Add a signer']},
    {screen: 'DocumentFields', loadParams: loadDraft},
    {screen: 'DocumentPreview', loadParams: loadDraft},
    {screen: 'DocumentTitle', loadParams: loadDraft},
    {screen: 'Document', loadParams: loadSignedDocumentId},
    {screen: 'DocumentTrail', loadParams: loadSignedDocumentId},
  ]},
  {permissions: ['documents:full'], visits: [
    {screen: 'SignatureRequest', loadParams: loadSignedDocumentId},
  ]},

  {permissions: ['catalogue:read'], visits: [
    {screen: 'CatalogItemList'},
    {screen: 'CatalogItem', loadParams: loadItemId},
    {screen: 'StockHistory', loadParams: loadItemId},
    {screen: 'PromotionList'},
    {screen: 'Promotion', loadParams: loadFirstId(routes.listPromotions)},
    {screen: 'TierList'},
    {screen: 'Tier', loadParams: loadTierId},
    {screen: 'TierCustomerList', loadParams: loadTierId},
    {screen: 'VoucherList'},
    {screen: 'Voucher', loadParams: loadVoucherId},
    {screen: 'VoucherHolderList', loadParams: loadVoucherId},
    {screen: 'BadgeList'},
    {screen: 'Badge', loadParams: loadBadgeId},
    {screen: 'BadgeHolderList', loadParams: loadBadgeId},
  ]},
  {permissions: ['catalogue:full'], visits: [
    {screen: 'CatalogItemForm'},
    {screen: 'PromotionForm'},
    {screen: 'TierForm'},
    {screen: 'VoucherForm'},
    {screen: 'BadgeForm'},
  ]},
  {permissions: ['orders:readOwn'], visits: [
    {screen: 'Order', loadParams: loadFirstId(routes.listOrders)},
    {screen: 'Order', variant: 'completed', loadParams: loadFirstId(routes.listOrders, {status: 'completed'})},
  ]},
  {permissions: ['orders:work'], visits: [
    {screen: 'CounterSale'},
    {screen: 'CounterSale', variant: 'checkout', taps: ['Flat white', 'Charge']},
    {screen: 'OrderList'},
    {screen: 'SalesList', loadParams: loadLastWeek},
    {screen: 'PointsHistory', loadParams: loadPersonId},
    {screen: 'CustomerVoucherList', loadParams: loadPersonId},
  ]},

  {permissions: ['invoices:readOwn'], visits: [
    {screen: 'Invoice', loadParams: loadFirstId(routes.listInvoices)},
    {screen: 'Payment', loadParams: loadFirstId(routes.listPayments)},
  ]},
  {permissions: ['invoices:read'], visits: [
    {screen: 'InvoiceList'},
    {screen: 'Invoice', variant: 'overdue', loadParams: loadFirstId(routes.listDefaulters)},
    {screen: 'Invoice', variant: 'payment', loadParams: loadInvoiceId, taps: ['Record payment']},
    {screen: 'DefaulterList'},
    {screen: 'PaymentList'},
  ]},
  {permissions: ['invoices:work'], visits: [{screen: 'InvoiceForm'}]},
  {permissions: ['billing:read'], visits: [
    {screen: 'BillingRunList'},
    {screen: 'BillingRun', loadParams: loadFirstId(routes.listBillingRuns)},
  ]},
  {permissions: ['billing:full'], visits: [{screen: 'LateChargeForm'}]},

  {permissions: ['units:read'], visits: [
    {screen: 'UnitList'},
    {screen: 'Unit', loadParams: loadFirstId(routes.listUnits)},
    {screen: 'Statement', loadParams: loadFirstId(routes.listUnits)},
  ]},
  {permissions: ['units:full'], visits: [
    {screen: 'UnitForm'},
    {screen: 'UnitRunForm'},
  ]},
  {permissions: ['visitors:readOwn'], visits: [
    {screen: 'Visitor', loadParams: loadFirstId(routes.listVisitors, {status: 'expected'})},
  ]},
  {permissions: ['visitors:work'], visits: [
    {screen: 'Gate'},
    {screen: 'VisitorList'},
    {screen: 'VisitorForm'},
  ]},
  {permissions: ['incidents:readOwn'], visits: [
    {screen: 'Incident', loadParams: loadFirstId(routes.listIncidents, {status: 'in_progress'})},
  ]},
  {permissions: ['incidents:read'], visits: [{screen: 'IncidentList'}]},
  {permissions: ['incidents:work'], visits: [{screen: 'IncidentForm'}]},
  {permissions: ['bookings:readOwn'], visits: [
    {screen: 'Facility', loadParams: loadFirstId(routes.listFacilities)},
    {screen: 'Booking', loadParams: loadFirstId(routes.listBookings)},
  ]},
  {permissions: ['bookings:read'], visits: [
    {screen: 'FacilityList'},
    {screen: 'BookingList'},
  ]},
  {permissions: ['facilities:full'], visits: [{screen: 'FacilityForm'}]},

  {permissions: ['activities:readOwn'], visits: [
    {screen: 'Statement', loadParams: loadPersonId},
  ]},
  {permissions: ['activities:read'], visits: [
    {screen: 'RegistrationList', loadParams: loadEventId},
    {screen: 'PersonActivityList', loadParams: loadPersonId},
  ]},
  {permissions: ['activities:read', 'billing:read'], visits: [
    {screen: 'FeeScheduleList'},
    {screen: 'FeeSchedule', loadParams: loadFeeScheduleId},
    {screen: 'FeeMemberList', loadParams: loadFirstId(routes.listFeeSchedules, {appliesToAll: false})},
  ]},
  {permissions: ['activities:read', 'billing:full'], visits: [
    {screen: 'FeeScheduleForm'},
    {screen: 'FeeRunForm', loadParams: loadRecord('schedule', routes.getFeeSchedule, loadFeeScheduleId)},
  ]},
  {permissions: ['polls:readOwn'], visits: [
    {screen: 'PollList'},
    {screen: 'Poll', loadParams: loadOpenPollId},
    {screen: 'Poll', variant: 'closed', loadParams: loadFirstId(routes.listPolls, {q: 'Elect'})},
    {screen: 'MeetingList'},
    {screen: 'Meeting', loadParams: loadMeetingId},
    {screen: 'Meeting', variant: 'held', loadParams: loadFirstId(routes.listMeetings, {q: 'Annual'})},
    {screen: 'Committee'},
  ]},
  {permissions: ['polls:read'], visits: [
    {screen: 'Poll', variant: 'draft', loadParams: loadFirstId(routes.listPolls, {status: 'draft'})},
    {screen: 'PollVoterList', loadParams: loadFirstId(routes.listPolls, {status: 'closed'})},
    {screen: 'MemberWithoutAccountList', loadParams: loadFirstId(routes.listPolls, {status: 'draft'})},
  ]},
  {permissions: ['polls:full'], visits: [
    {screen: 'PollForm'},
    {screen: 'MeetingForm'},
    {screen: 'MeetingAttendance', loadParams: loadFirstId(routes.listMeetings, {}, {canEdit: true})},
    {screen: 'MinutesForm', loadParams: loadRecord('meeting', routes.getMeeting, loadMeetingId)},
    {screen: 'OfficeTermForm'},
  ]},
];

export const getVisits = (seat: Seat) =>
  visitGroups
    .filter(({permissions}) => permissions.every(each => can(seat, each)))
    .flatMap(({visits}) => visits);
