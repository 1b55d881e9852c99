import {View} from 'react-native';
import type {ImportProblem} from '@hallkeep/contract';
import {Card, StatusPill, Text} from '../common';
import type {Status} from '../common';

const outcomePills: Record<ImportProblem['outcome'], Status> = {
  error: {label: 'Problem', tone: 'red'},
  skip: {label: 'Skipped', tone: 'yellow'},
};

export function ImportProblemCard({item}: {item: ImportProblem}) {
  return (
    <Card className="gap-1 px-4 py-3">
      <View className="flex-row items-center justify-between">
        <Text weight="bold">Row {item.row}</Text>
        <StatusPill {...outcomePills[item.outcome]} />
      </View>
      <Text size={14} tone="muted">
        {item.message}
      </Text>
    </Card>
  );
}
