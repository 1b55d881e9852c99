import {View} from 'react-native';
import {bankLineStatuses, formatNumber} from '@hallkeep/contract';
import type {Import} from '@hallkeep/contract';
import {bankLineStatusPills} from '../../constants/imports';
import {tones} from '../../constants/theme';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, Facts, Text, TwoColumns} from '../common';
import type {Status} from '../common';

function listCounts({
  kind,
  counts,
  credits,
}: Import): (Status & {count: number})[] {
  if (kind === 'bank-statement') {
    return bankLineStatuses.map(status => ({
      ...bankLineStatusPills[status],
      count: credits[status].count,
    }));
  }
  return [
    {label: 'New', tone: 'green', count: counts.create},
    {label: 'Updated', tone: 'blue', count: counts.update},
    {label: 'Skipped', tone: 'yellow', count: counts.skip},
    {label: 'Problems', tone: 'red', count: counts.error},
  ];
}

export function ImportCountsCard({fileImport}: {fileImport: Import}) {
  const {money} = useWorkspace();
  const {kind, totals, credits} = fileImport;
  const formatTotal = ({amountMinor}: {amountMinor: number}) =>
    amountMinor > 0 && money(amountMinor);
  return (
    <Card>
      <TwoColumns>
        {listCounts(fileImport).map(({label, count, tone: activeTone}) => {
          const tone = count > 0 ? activeTone : 'muted';
          return (
            <View
              key={label}
              accessible
              className={`items-center rounded-input p-2 ${tones[tone].fill}`}>
              <Text size={20} weight="bold" tone={tone}>
                {formatNumber(count)}
              </Text>
              <Text size={12} weight="semibold" tone={tone}>
                {label}
              </Text>
            </View>
          );
        })}
      </TwoColumns>
      <Facts
        of={{
          [kind === 'invoices' ? 'Total owed' : 'Money in']:
            formatTotal(totals),
          'To confirm': formatTotal(credits.matched),
          Unmatched: formatTotal(credits.unmatched),
          Recorded: formatTotal(credits.recorded),
          'Owners and tenants':
            totals.residentCount > 0 && formatNumber(totals.residentCount),
          'Opening points': totals.points > 0 && formatNumber(totals.points),
        }}
      />
    </Card>
  );
}
