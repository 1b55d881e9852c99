import {ActivityIndicator} from 'react-native';
import {tones} from '../../constants/theme';
import type {Tone} from '../../constants/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** A purple square, as beside a search box. */
  filled?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  filled,
  busy,
  disabled,
}: IconButtonProps) {
  const shape = filled ? 'h-12 w-12 rounded-button bg-purple' : 'h-11 w-11';
  const iconTone = filled ? 'white' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`items-center justify-center ${shape}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[iconTone].color} />
      ) : (
        <Icon name={icon} tone={iconTone} />
      )}
    </Touchable>
  );
}
