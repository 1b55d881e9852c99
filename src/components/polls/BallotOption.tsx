import {Icon, Text, Touchable} from '../common';

const icons = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
} as const;

interface Props {
  role: keyof typeof icons;
  label: string;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function BallotOption({role, label, isSelected, ...touchable}: Props) {
  const colours = isSelected
    ? 'border-purple bg-lavender-10'
    : 'border-edge bg-white';
  return (
    <Touchable
      {...touchable}
      role={role}
      aria-checked={isSelected}
      className={`min-h-12 flex-row items-center gap-3 rounded-input border p-3 ${colours}`}>
      <Icon
        name={isSelected ? icons[role].selected : icons[role].unselected}
        tone={isSelected ? 'purple' : 'muted'}
      />
      <Text weight="semibold" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
