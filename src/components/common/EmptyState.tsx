import {View} from 'react-native';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps | false;
  /** Shown beneath `action`. */
  secondaryAction?: ButtonProps | false;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconDisc large icon={icon} />
      <Text role="heading" size={20} weight="bold" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {action && (
        <View className="mt-4 w-full max-w-sm gap-3">
          <Button {...action} />
          {secondaryAction && <Button {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
