import {View} from 'react-native';
import {routes} from '@hallkeep/contract';
import type {FollowUp} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useUser} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {ActionButton, Card, Text} from '../common';

export function FollowUpCard({item}: {item: FollowUp}) {
  const {can, instant} = useWorkspace();
  const userId = useUser()?.id;
  const deleteFollowUp = useWrite(routes.deleteFollowUp);
  const canDelete = can(
    item.byUserId === userId ? 'invoices:work' : 'invoices:full',
  );
  return (
    <Card className="pb-1 pl-4 pr-1 pt-3">
      <Text selectable className="pr-3">
        {item.note}
      </Text>
      <View className="min-h-11 flex-row items-center">
        <Text size={12} tone="muted" className="flex-1">
          {item.byUserName} · {instant(item.at)}
        </Text>
        {canDelete && (
          <ActionButton
            look="link"
            label="Delete"
            confirm={{
              title: 'Delete this note?',
              message: 'The audit log keeps a copy.',
            }}
            onPress={() => deleteFollowUp({id: item.id})}
          />
        )}
      </View>
    </Card>
  );
}
