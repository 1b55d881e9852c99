import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from './Card';

export function Skeleton({rows = 5}: {rows?: number}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, {duration: 700}), -1, true));
  }, [opacity]);

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={{opacity}}>
      <View className="gap-2">
        {Array.from({length: rows}, (_, row) => (
          <Card key={row} className="flex-row items-center gap-3 px-4 py-3.5">
            <View className="h-11 w-11 rounded-full bg-lavender-20" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-1/2 rounded-pill bg-line" />
              <View className="h-3 w-3/4 rounded-pill bg-well" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
