import type {DashboardKpi} from '../../constants/dashboard/kpis';
import {useOpen} from '../../navigator/navigation';
import {KpiCard, TwoColumns} from '../common';

export function KpiSection({kpis}: {kpis: DashboardKpi[]}) {
  const open = useOpen();
  return (
    <TwoColumns>
      {kpis.map(kpi => (
        <KpiCard key={kpi.icon} {...kpi} onPress={() => open(kpi.to)} />
      ))}
    </TwoColumns>
  );
}
