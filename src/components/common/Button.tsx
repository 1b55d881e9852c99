import {ActivityIndicator} from 'react-native';
import {gradients, tones} from '../../constants/theme';
import {useDevice} from '../../providers/deviceContext';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const looks = {
  primary: {box: 'bg-purple', tone: 'white'},
  outline: {box: 'border border-purple bg-white', tone: 'purple'},
  danger: {box: 'border border-red bg-white', tone: 'red'},
  link: {box: '', tone: 'purple'},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof looks;
  /** Round-ended and sharing a `ButtonRow`, as on a card. */
  pill?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button(props: ButtonProps) {
  const {label, look = 'primary', pill, icon, busy, disabled} = props;
  const {Gradient} = useDevice();
  const {box, tone} = looks[look];
  const shape = pill
    ? 'min-h-11 flex-1 rounded-full'
    : 'min-h-12 rounded-button';
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      className={`flex-row items-center justify-center gap-2 overflow-hidden px-3 py-2 ${shape} ${box}`}>
      {look === 'primary' && !pill && <Gradient colors={gradients.underText} />}
      {busy && <ActivityIndicator aria-hidden color={tones[tone].color} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        size={pill ? 14 : 16}
        weight="bold"
        tone={tone}
        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
