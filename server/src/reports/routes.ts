import {getReportFileName, routes} from '@hallkeep/contract';
import {logExport} from '../exports/logExport';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {attachment} from '../platform/http/rawReply';
import {buildSeries} from './buildSeries';
import {formatReportCsv} from './formatReportCsv';
import {readReport} from './readReport';
import type {Breakdown} from './ReportData';

const MAX_BREAKDOWN_ROWS = 20;

const truncateTable = ({
  rows,
  rowCount = rows.length,
  ...table
}: Breakdown) => ({
  ...table,
  rows: rows.slice(0, MAX_BREAKDOWN_ROWS),
  omittedRowCount: Math.max(rowCount - MAX_BREAKDOWN_ROWS, 0),
});

export const reportsDomain: Domain = {
  handlers: [
    handle(routes.getReport, async (scope, {report, query}) => {
      const {range, figures, daily, breakdowns} = await readReport(
        scope,
        report,
        query,
        MAX_BREAKDOWN_ROWS,
      );
      return {
        ...range,
        figures,
        series: daily ? buildSeries(daily, range) : null,
        breakdowns: breakdowns.map(truncateTable),
      };
    }),
    handle(routes.exportReport, async (scope, request) => {
      const report = await readReport(scope, request.report, request.query);
      const fileName = getReportFileName(report.name, report.range);
      await logExport(scope, fileName);
      return attachment(fileName, formatReportCsv(report, scope.workspace));
    }),
  ],
};
