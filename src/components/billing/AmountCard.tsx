import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, StatusPill, Text} from '../common';
import type {Status} from '../common';

interface Props extends PropsWithChildren {
  title: string;
  amountMinor: number;
  status?: Status;
}

/** The summary card of a page that is about one amount. */
export function AmountCard({title, amountMinor, status, children}: Props) {
  const {money} = useWorkspace();
  return (
    <Card>
      <View>
        <View className="flex-row items-start gap-2">
          <Text weight="bold" className="flex-1">
            {title}
          </Text>
          {status && <StatusPill {...status} />}
        </View>
        <Text size={24} weight="figures">
          {money(amountMinor)}
        </Text>
      </View>
      {children}
    </Card>
  );
}
