import {useState} from 'react';
import {View} from 'react-native';
import {routes} from '@hallkeep/contract';
import type {DashboardPeriod} from '@hallkeep/contract';
import {Chips, Section} from '../components/common';
import type {Option} from '../components/common';
import {ChartSection} from '../components/dashboard/ChartSection';
import {ChecklistSection} from '../components/dashboard/ChecklistSection';
import {KpiSection} from '../components/dashboard/KpiSection';
import {NeedsSection} from '../components/dashboard/NeedsSection';
import {BestSellersSection} from '../components/orders/BestSellersSection';
import {RecordPage} from '../components/pages';
import {WorkspaceHeader} from '../components/WorkspaceHeader';
import {getKpis} from '../constants/dashboard/kpis';
import {useWorkspace} from '../providers/workspaceContext';
import {useRead} from '../store/queries';

const periods: Option<DashboardPeriod>[] = [
  {value: 'today', label: 'Today'},
  {value: '7d', label: '7 days'},
  {value: '30d', label: '30 days'},
];

export function DashboardScreen() {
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
      <View className="px-4 pb-1">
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
      {figures => {
        const kpis = getKpis(figures, workspace).filter(({permission}) =>
          workspace.can(permission),
        );
        const activityKpis = kpis.filter(({compact}) => compact);
        return (
          <>
            <KpiSection kpis={kpis.filter(({compact}) => !compact)} />
            <ChecklistSection checklist={figures.checklist} />
            <ChartSection series={figures.series} />
            {overview && <NeedsSection overview={overview} />}
            {activityKpis.length > 0 && (
              <Section title="Activity">
                <KpiSection kpis={activityKpis} />
              </Section>
            )}
            <BestSellersSection items={bestSellers?.items} />
          </>
        );
      }}
    </RecordPage>
  );
}
