import {ageingBands, formatAgeingBand, routes} from '@hallkeep/contract';
import {BandTotalsCard} from '../../components/defaulters/BandTotalsCard';
import {DefaulterCard} from '../../components/defaulters/DefaulterCard';
import {ListPage} from '../../components/pages';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';
import {getDebtorSearchHint} from './getDebtorSearchHint';

const filters = [
  {label: 'All'},
  ...ageingBands.map(band => ({label: formatAgeingBand(band), query: {band}})),
];

export function DefaulterListScreen() {
  const {module} = useWorkspace();
  const totals = useRead(routes.getBandTotals, {}).data;
  return (
    <ListPage
      title="Defaulters"
      route={routes.listDefaulters}
      searchHint={getDebtorSearchHint(module)}
      filters={filters}
      Card={DefaulterCard}
      initialRowCount={3}
      summary={totals && <BandTotalsCard bands={totals.bands} />}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing is overdue',
        message: 'An unpaid invoice appears here the day after it is due.',
      }}
    />
  );
}
