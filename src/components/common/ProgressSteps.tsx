import {View} from 'react-native';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';

interface Props {
  steps: readonly {label: string; icon: IconName}[];
  /** How many steps have been reached. */
  reached: number;
}

export function ProgressSteps({steps, reached}: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${steps[reached - 1]?.label ?? 'Not started'}: step ${reached} of ${steps.length}`}
      className="flex-row gap-1">
      {steps.map(({label, icon}, index) => {
        const isReached = index < reached;
        const tone = isReached ? 'purple' : 'muted';
        return (
          <View
            key={index}
            className="flex-auto items-center gap-0.5 min-[360px]:flex-1">
            <Icon name={icon} size={20} tone={tone} />
            <Text size={12} weight="semibold" tone={tone} numberOfLines={1}>
              {label}
            </Text>
            <View
              className={`h-1.5 w-full rounded-full ${isReached ? 'bg-lavender' : 'bg-line'}`}
            />
          </View>
        );
      })}
    </View>
  );
}
