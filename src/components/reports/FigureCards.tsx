import {listMeasures, measureLabels} from '@hallkeep/contract';
import type {Measure, Report} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {formatMeasure} from '../../utils/reports/formatMeasure';
import {KpiCard, TwoColumns} from '../common';
import type {Kpi} from '../common';

type FigureIcon = Pick<Kpi, 'icon' | 'tone'>;

const defaultIcon: FigureIcon = {icon: 'chart-line', tone: 'purple'};

const icons: Partial<Record<Measure, FigureIcon>> = {
  collectedMinor: {icon: 'cash-multiple', tone: 'green'},
  billedMinor: {icon: 'receipt-text', tone: 'blue'},
  paymentCount: {icon: 'cash-check', tone: 'purple'},
  reversedMinor: {icon: 'undo-variant', tone: 'red'},
  outstandingMinor: {icon: 'scale-balance', tone: 'purple'},
  overdueMinor: {icon: 'clock-alert', tone: 'red'},
  notDueMinor: {icon: 'calendar-clock', tone: 'green'},
  defaulterCount: {icon: 'account-alert', tone: 'blue'},
  salesMinor: {icon: 'cash-multiple', tone: 'green'},
  completedOrders: {icon: 'cart-check', tone: 'blue'},
  refundedMinor: {icon: 'undo-variant', tone: 'red'},
  discountMinor: {icon: 'sale', tone: 'purple'},
  closingPoints: {icon: 'star-circle', tone: 'purple'},
  openingPoints: {icon: 'history', tone: 'blue'},
  addedPoints: {icon: 'star-plus', tone: 'green'},
  deductedPoints: {icon: 'star-minus', tone: 'red'},
  joinedMembers: {icon: 'account-plus', tone: 'green'},
  departedMembers: {icon: 'account-minus', tone: 'red'},
  activeMembers: {icon: 'account-group', tone: 'blue'},
};

export function FigureCards({figures}: Pick<Report, 'figures'>) {
  const {currency} = useWorkspace();
  return (
    <TwoColumns>
      {listMeasures(figures).map(measure => (
        <KpiCard
          key={measure}
          {...(icons[measure] ?? defaultIcon)}
          label={measureLabels[measure]}
          value={formatMeasure(figures, measure, currency)}
        />
      ))}
    </TwoColumns>
  );
}
