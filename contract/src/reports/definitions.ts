import type {Permission} from '../access';

export const reportNames = [
  'collections',
  'aged-debt',
  'sales',
  'points',
  'membership',
] as const;
export type ReportName = (typeof reportNames)[number];

/** Inclusive days in the workspace's time zone. */
export interface ReportRange {
  from: string;
  to: string;
}

interface ReportDefinition {
  title: string;
  permission: Permission;
  /** The report describes the end of the day `to`, and ignores `from`. */
  isPointInTime?: boolean;
}

export const reportDefinitions: Record<ReportName, ReportDefinition> = {
  collections: {title: 'Collections', permission: 'invoices:read'},
  'aged-debt': {
    title: 'Aged debt',
    permission: 'invoices:read',
    isPointInTime: true,
  },
  sales: {title: 'Sales', permission: 'orders:read'},
  points: {title: 'Points outstanding', permission: 'orders:read'},
  membership: {title: 'Membership movement', permission: 'people:read'},
};

export const getReportFileName = (name: ReportName, {from, to}: ReportRange) =>
  from === to ? `${name}-${to}.csv` : `${name}-${from}-to-${to}.csv`;
