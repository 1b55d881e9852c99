import {View} from 'react-native';
import {useIsOffline} from '../../store/hooks';
import {Icon, ProgressBar, Text, Touchable} from '../common';
import type {IconName} from '../common';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  error?: string;
  /** From 0 to 1, while a file is on its way. */
  progress?: number;
  onPress(): void;
}

export function UploadWell({
  icon,
  title,
  hint,
  error,
  progress,
  onPress,
}: Props) {
  const isOffline = useIsOffline();
  const note = error ?? hint;
  return (
    <View className="gap-2">
      <Touchable
        disabled={isOffline || progress !== undefined}
        onPress={() => onPress()}
        className={`items-center gap-1 rounded-card border-2 border-dashed bg-lavender-10 p-5 ${error ? 'border-red' : 'border-lavender'}`}>
        <Icon name={icon} size={32} tone="purple" />
        <Text
          weight="semibold"
          tone="purple"
          className="max-w-full text-center">
          {title}
        </Text>
        {!!note && (
          <Text
            size={12}
            tone={error ? 'red' : 'muted'}
            className="text-center">
            {note}
          </Text>
        )}
      </Touchable>
      {progress !== undefined && (
        <ProgressBar label="Uploading" fraction={progress} />
      )}
    </View>
  );
}
