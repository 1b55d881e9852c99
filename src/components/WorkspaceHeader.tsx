import {View} from 'react-native';
import {inWords, moduleNames} from '@hallkeep/contract';
import {useStack} from '../navigator/navigation';
import {useWorkspace} from '../providers/workspaceContext';
import {Avatar, IconButton, Text} from './common';

export function WorkspaceHeader() {
  const stack = useStack();
  const {name, module, role} = useWorkspace();
  return (
    <View className="flex-row items-center gap-3 pb-2 pl-4 pr-1.5 pt-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text role="heading" size={18} weight="bold" numberOfLines={2}>
          {name}
        </Text>
        <Text size={14} tone="muted">
          {moduleNames[module]} · {inWords(role)}
        </Text>
      </View>
      <IconButton
        icon="swap-horizontal"
        label="Switch workspace"
        onPress={() => stack.navigate('WorkspacePicker')}
      />
    </View>
  );
}
