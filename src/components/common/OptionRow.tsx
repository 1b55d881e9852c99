import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const icons = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
} as const;

interface Props {
  role: keyof typeof icons;
  label: string;
  hint?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function OptionRow({
  role,
  label,
  hint,
  isSelected,
  ...touchable
}: Props) {
  const colours = isSelected
    ? 'border-purple bg-lavender-10'
    : 'border-edge bg-white';
  return (
    <Touchable
      {...touchable}
      role={role}
      aria-checked={isSelected}
      className={`min-h-12 flex-row items-center gap-3 rounded-input border px-3 py-2.5 ${colours}`}>
      <Icon
        name={isSelected ? icons[role].selected : icons[role].unselected}
        tone={isSelected ? 'purple' : 'muted'}
      />
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {!!hint && (
          <Text size={14} tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
