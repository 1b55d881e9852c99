import {View} from 'react-native';
import type {Message} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Text} from '../common';

export function MessageCard({item}: {item: Message}) {
  const {role, instant} = useWorkspace();
  const isOutgoing = item.sender === (role === 'member' ? 'person' : 'office');
  const caption = [item.authorName, instant(item.createdAt)].filter(Boolean);
  return (
    <View className={`gap-1 ${isOutgoing ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-[85%] rounded-sheet border px-4 py-2.5 ${isOutgoing ? 'border-purple bg-purple' : 'border-line bg-white'}`}>
        <Text selectable tone={isOutgoing ? 'white' : 'ink'}>
          {item.text}
        </Text>
      </View>
      <Text size={12} tone="muted" className="px-1">
        {caption.join(' · ')}
      </Text>
    </View>
  );
}
