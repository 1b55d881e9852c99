import type {
  Dimension,
  Measure,
  MeasureValues,
  ReportTable,
} from '@hallkeep/contract';

export const sumMeasures = <Name extends Measure>(
  facts: MeasureValues[],
  measures: Name[],
) =>
  Object.fromEntries(
    measures.map(measure => [
      measure,
      facts.reduce((sum, fact) => sum + (fact[measure] ?? 0), 0),
    ]),
  ) as Record<Name, number>;

/** A table with one row for each of `facts`, in their order. */
export const buildTable = (
  dimension: Dimension,
  measures: Measure[],
  facts: (MeasureValues & {label: string; id?: string})[],
): ReportTable => ({
  dimension,
  measures,
  rows: facts.map(({label, id, ...values}) => ({
    label,
    id,
    values: sumMeasures([values], measures),
  })),
});

function sumByLabel<Fact extends MeasureValues>(
  facts: Fact[],
  measures: Measure[],
  getLabel: (fact: Fact) => string,
) {
  const totalsByLabel = new Map<string, Record<Measure, number>>();
  for (const fact of facts) {
    const label = getLabel(fact);
    const totals = totalsByLabel.get(label) ?? {};
    totalsByLabel.set(label, sumMeasures([totals, fact], measures));
  }
  return [...totalsByLabel]
    .map(([label, totals]) => ({...totals, label}))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** Groups `facts` by label, in descending order of the first measure. */
export function buildBreakdown<Fact extends MeasureValues>(
  dimension: Dimension,
  measures: Measure[],
  facts: Fact[],
  getLabel: (fact: Fact) => string,
) {
  const sortMeasure = measures[0]!;
  const totals = sumByLabel(facts, measures, getLabel);
  return buildTable(
    dimension,
    measures,
    totals.sort((a, b) => b[sortMeasure] - a[sortMeasure]),
  );
}

const labelLengths = {
  day: 'YYYY-MM-DD'.length,
  month: 'YYYY-MM'.length,
  year: 'YYYY'.length,
};

/** Groups `facts` by day, month or year, in chronological order. */
export const buildTimeTable = (
  interval: keyof typeof labelLengths,
  measures: Measure[],
  facts: (MeasureValues & {day: string})[],
) =>
  buildTable(
    interval,
    measures,
    sumByLabel(facts, measures, ({day}) =>
      day.slice(0, labelLengths[interval]),
    ),
  );
