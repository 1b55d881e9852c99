import {View} from 'react-native';
import {useWorkspace} from '../../providers/workspaceContext';
import {Text} from '../common';

interface Props {
  label: string;
  amountMinor: number;
  isTotal?: boolean;
}

export function AmountRow({label, amountMinor, isTotal}: Props) {
  const {money} = useWorkspace();
  const size = isTotal ? 18 : 14;
  return (
    <View className="flex-row gap-4">
      <Text
        size={size}
        weight={isTotal ? 'bold' : 'regular'}
        className="flex-1">
        {label}
      </Text>
      <Text
        size={size}
        weight="figures"
        tone={amountMinor < 0 ? 'green' : 'ink'}>
        {money(amountMinor)}
      </Text>
    </View>
  );
}
