import {View} from 'react-native';
import {tones} from '../../constants/theme';
import type {Tone} from '../../constants/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

export function Notice({message, tone = 'purple', icon, action}: Props) {
  const isFault = tone === 'red';
  return (
    <View
      role={isFault ? 'alert' : 'status'}
      className={`flex-row items-center gap-2 rounded-input px-3 ${tones[tone].fill}`}>
      <Icon
        name={
          icon ?? (isFault ? 'alert-circle-outline' : 'information-outline')
        }
        size={20}
        tone={tone}
      />
      <Text size={14} weight="semibold" tone={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 justify-center">
          <Text size={14} weight="bold" tone={tone} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
