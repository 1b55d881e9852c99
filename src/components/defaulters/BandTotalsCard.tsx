import {View} from 'react-native';
import {countOf, formatAgeingBand} from '@hallkeep/contract';
import type {BandTotal} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {AmountCard} from '../billing/AmountCard';
import {Button, ButtonRow, ProgressBar, Text} from '../common';
import {RemindBandButton} from './RemindBandButton';

export function BandTotalsCard({bands}: {bands: BandTotal[]}) {
  const stack = useStack();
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
        <View key={band} className="gap-1">
          <View className="flex-row gap-2">
            <Text size={14} tone="muted" className="flex-1">
              {formatAgeingBand(band)} · {countOf(invoiceCount, 'invoice')}
            </Text>
            <Text size={14} weight="figures">
              {money(outstandingMinor)}
            </Text>
          </View>
          <ProgressBar
            label={formatAgeingBand(band)}
            fraction={outstandingMinor / totalMinor}
          />
        </View>
      ))}
      {can('invoices:work') && (
        <ButtonRow>
          {can('billing:full') && (
            <Button
              pill
              look="outline"
              label="Late charges"
              onPress={() => stack.navigate('LateChargeForm')}
            />
          )}
          <RemindBandButton bands={bands} />
        </ButtonRow>
      )}
    </AmountCard>
  );
}
