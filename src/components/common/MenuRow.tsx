import type {Tone} from '../../constants/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

export function MenuRow({icon, label, tone, onPress}: Props) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-card bg-lavender-10 px-3 py-2">
      <IconDisc icon={icon} tone={tone} />
      <Text weight="semibold" tone={tone} className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
