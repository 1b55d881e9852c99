import type {MeasureValues, ReportRange, ReportTable} from '@hallkeep/contract';
import type {CallerScope} from '../platform/scopes';

export interface Breakdown extends ReportTable {
  /** The full count, if `rows` was limited to `maxRows`. */
  rowCount?: number;
}

export interface ReportData {
  figures: MeasureValues;
  /** The days that had activity, in order. Absent in a point-in-time report. */
  daily?: ReportTable;
  breakdowns: Breakdown[];
}

/** A reader may stop each breakdown at `maxRows`. */
export type ReportReader = (
  scope: CallerScope,
  range: ReportRange,
  maxRows?: number,
) => Promise<ReportData>;
