import {
  dimensionLabels,
  isMoneyMeasure,
  listMeasures,
  measureLabels,
  reportDefinitions,
} from '@hallkeep/contract';
import type {Measure, ReportRow, ReportTable} from '@hallkeep/contract';
import {column, createCsvFormatter} from '../exports/columns';
import type {CsvColumn} from '../exports/columns';
import {UTF8_BOM} from '../exports/csv';
import type {WorkspaceFacts} from '../platform/scopes';
import {sumMeasures} from './aggregate';
import type {CompleteReport} from './readReport';

interface Section {
  columns: CsvColumn<ReportRow>[];
  rows: ReportRow[];
}

function buildMeasureColumn(measure: Measure): CsvColumn<ReportRow> {
  const buildColumn = isMoneyMeasure(measure) ? column.money : column.number;
  return buildColumn(measureLabels[measure], ({values}) => values[measure]);
}

const buildSummarySection = ({
  name,
  range,
  figures,
}: CompleteReport): Section => ({
  columns: [
    column.text('Report', 'label'),
    column.text('Workspace', (_, workspace) => workspace.name),
    column.day('From', () => range.from),
    column.day('To', () => range.to),
    ...listMeasures(figures).map(buildMeasureColumn),
  ],
  rows: [{label: reportDefinitions[name].title, values: figures}],
});

function buildTableSection({dimension, measures, rows}: ReportTable): Section {
  const totals = sumMeasures(
    rows.map(({values}) => values),
    measures,
  );
  return {
    columns: [
      column.text(dimensionLabels[dimension], 'label'),
      ...measures.map(buildMeasureColumn),
    ],
    rows: [...rows, {label: 'Total', values: totals}],
  };
}

/** The summary, then each table with its total, separated by empty lines. */
export function formatReportCsv(
  report: CompleteReport,
  workspace: WorkspaceFacts,
) {
  const tables = report.breakdowns.concat(report.daily ?? []);
  const sections = [
    buildSummarySection(report),
    ...tables.map(buildTableSection),
  ];
  const texts = sections.map(({columns, rows}) => {
    const csv = createCsvFormatter(columns, workspace);
    return csv.headerLine + csv.formatRows(rows);
  });
  return UTF8_BOM + texts.join('\r\n');
}
