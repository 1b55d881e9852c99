import {useState} from 'react';
import {getReportFileName, reportDefinitions, routes} from '@hallkeep/contract';
import type {ReportName} from '@hallkeep/contract';
import {ExportButton, Pending, ScrollPage} from '../../components/pages';
import {BreakdownCard} from '../../components/reports/BreakdownCard';
import {FigureCards} from '../../components/reports/FigureCards';
import {RangeControls} from '../../components/reports/RangeControls';
import type {RangeSelection} from '../../components/reports/RangeControls';
import {SeriesCard} from '../../components/reports/SeriesCard';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useDownload, useRead} from '../../store/queries';
import {listRangePresets} from '../../utils/reports/listRangePresets';

export function ReportScreen({route}: ScreenProps<{name: ReportName}>) {
  const {name} = route.params;
  const {title, isPointInTime} = reportDefinitions[name];
  const {can, today} = useWorkspace();
  const download = useDownload(routes.exportReport);
  const presets = listRangePresets(today, isPointInTime);
  const [selection, setSelection] = useState((): RangeSelection => {
    const [preset, range] = Object.entries(presets)[0]!;
    return {...range, preset};
  });

  const input = {report: name, query: {from: selection.from, to: selection.to}};
  const reading = useRead(routes.getReport, input);
  const report = reading.data;
  const exportReport = () =>
    download(input, getReportFileName(name, selection));
  return (
    <ScrollPage
      title={title}
      reading={reading}
      actions={
        can(routes.exportReport.access) && (
          <ExportButton onExport={exportReport} />
        )
      }>
      <RangeControls
        presets={presets}
        value={selection}
        isPointInTime={isPointInTime}
        onChange={setSelection}
      />
      {report ? (
        <>
          <FigureCards figures={report.figures} />
          {report.series && <SeriesCard series={report.series} />}
          {report.breakdowns.map(table => (
            <BreakdownCard key={table.dimension} table={table} />
          ))}
        </>
      ) : (
        <Pending reading={reading} />
      )}
    </ScrollPage>
  );
}
