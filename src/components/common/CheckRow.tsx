import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface CheckRowProps {
  title: string;
  detail?: string | null;
  checked: boolean;
  disabled?: boolean;
  onToggle(): void;
}

/** A list row that is one checkbox. */
export function CheckRow({
  title,
  detail,
  checked,
  disabled,
  onToggle,
}: CheckRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onToggle()}
      className="min-h-14 shrink grow flex-row items-center gap-3 px-4 py-2.5">
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={checked ? 'purple' : 'muted'}
      />
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {!!detail && (
          <Text size={14} tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
