import type {MeasureValues, ReportRange, ReportTable} from '@hallkeep/contract';
import type {CallerScope} from '../platform/scopes';

export interface ReportData {
  figures: MeasureValues;
  /** The days that had activity, in order. Absent in a point-in-time report. */
  daily?: ReportTable;
  breakdowns: ReportTable[];
}

export type ReportReader = (
  scope: CallerScope,
  range: ReportRange,
) => Promise<ReportData>;
