import type {Tone} from '../../constants/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** A purple square, as beside a search box. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  filled,
  disabled,
}: Props) {
  const shape = filled ? 'h-12 w-12 rounded-button bg-purple' : 'h-11 w-11';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${shape}`}>
      <Icon name={icon} tone={filled ? 'white' : tone} />
    </Touchable>
  );
}
