import {View} from 'react-native';
import {reportDefinitions, reportNames} from '@hallkeep/contract';
import type {ReportName} from '@hallkeep/contract';
import {RowCard} from '../../components/common';
import type {IconName} from '../../components/common';
import {ScrollPage} from '../../components/pages';
import type {Tone} from '../../constants/theme';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const cards: Record<
  ReportName,
  {icon: IconName; tone: Tone; details: string[]}
> = {
  collections: {
    icon: 'cash-multiple',
    tone: 'green',
    details: ['By payment method and fee type'],
  },
  'aged-debt': {
    icon: 'clock-alert',
    tone: 'red',
    details: ['Who owes what, and for how long'],
  },
  sales: {
    icon: 'cash-register',
    tone: 'green',
    details: ['By day, item and payment method'],
  },
  points: {
    icon: 'star-circle',
    tone: 'yellow',
    details: ['What customers can still spend'],
  },
  membership: {
    icon: 'account-switch',
    tone: 'blue',
    details: ['How many joined and left'],
  },
};

export function ReportListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  const names = reportNames.filter(name =>
    can(reportDefinitions[name].permission),
  );
  return (
    <ScrollPage title="Reports">
      <View className="gap-2">
        {names.map(name => (
          <RowCard
            key={name}
            {...cards[name]}
            title={reportDefinitions[name].title}
            onPress={() => stack.navigate('Report', {name})}
          />
        ))}
      </View>
    </ScrollPage>
  );
}
