import {countOf, formatAgeingBand} from '@hallkeep/contract';
import type {BandTotal} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {AmountCard} from '../billing/AmountCard';
import {BarRow, ButtonRow, FormButton} from '../common';
import {RemindBandButton} from './RemindBandButton';

export function BandTotalsCard({bands}: {bands: BandTotal[]}) {
  const {can, money} = useWorkspace();
  const totalMinor = bands.reduce(
    (sum, band) => sum + band.outstandingMinor,
    0,
  );
  if (totalMinor === 0) {
    return null;
  }
  return (
    <AmountCard title="Total overdue" amountMinor={totalMinor}>
      {bands.map(({band, invoiceCount, outstandingMinor}) => (
        <BarRow
          key={band}
          label={`${formatAgeingBand(band)} · ${countOf(invoiceCount, 'invoice')}`}
          figure={money(outstandingMinor)}
          fraction={outstandingMinor / totalMinor}
        />
      ))}
      {can('invoices:work') && (
        <ButtonRow>
          {can('billing:full') && (
            <FormButton
              pill
              look="outline"
              label="Late charges"
              to={['LateChargeForm']}
            />
          )}
          <RemindBandButton bands={bands} />
        </ButtonRow>
      )}
    </AmountCard>
  );
}
