import {useState} from 'react';
import {View} from 'react-native';
import {routes} from '@hallkeep/contract';
import type {DashboardPeriod} from '@hallkeep/contract';
import {Chips, KpiCard, TwoColumns} from '../components/common';
import type {Option} from '../components/common';
import {ChartSection} from '../components/dashboard/ChartSection';
import {ChecklistSection} from '../components/dashboard/ChecklistSection';
import {NeedsSection} from '../components/dashboard/NeedsSection';
import {BestSellersSection} from '../components/orders/BestSellersSection';
import {RecordPage} from '../components/pages';
import {WorkspaceHeader} from '../components/WorkspaceHeader';
import {kpisOf} from '../constants/dashboard/kpis';
import {useOpen} from '../navigator/navigation';
import {useWorkspace} from '../providers/workspaceContext';
import {useRead} from '../store/queries';

const periods: Option<DashboardPeriod>[] = [
  {value: 'today', label: 'Today'},
  {value: '7d', label: '7 days'},
  {value: '30d', label: '30 days'},
];

export function DashboardScreen() {
  const open = useOpen();
  const workspace = useWorkspace();
  const [period, setPeriod] = useState<DashboardPeriod>('7d');
  const dashboard = useRead(routes.getDashboard, {query: {period}});
  const overview = useRead(routes.getOverview, {}).data;
  const bestSellers = useRead(
    routes.listBestSellers,
    workspace.can('orders:read') ? {query: {period}} : null,
  ).data;

  const header = (
    <>
      <WorkspaceHeader />
      <View className="px-4 py-1">
        <Chips
          label="Period"
          options={periods}
          value={period}
          onPick={setPeriod}
        />
      </View>
    </>
  );
  return (
    <RecordPage header={header} reading={dashboard}>
      {figures => (
        <>
          <TwoColumns>
            {kpisOf(figures, workspace)
              .filter(({permission}) => workspace.can(permission))
              .map(kpi => (
                <KpiCard key={kpi.icon} {...kpi} onPress={() => open(kpi.to)} />
              ))}
          </TwoColumns>
          <ChecklistSection checklist={figures.checklist} />
          <ChartSection series={figures.series} />
          {overview && <NeedsSection overview={overview} />}
          <BestSellersSection items={bestSellers?.items} />
        </>
      )}
    </RecordPage>
  );
}
