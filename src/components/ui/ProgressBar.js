import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** Fills from the start of the layout. `progress` is between 0 and 1. Reanimated honours reduced motion. */
export function ProgressBar({ progress, label }) {
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row overflow-hidden rounded-full bg-surface-muted"
    >
      <Animated.View style={fillStyle}>
        <View className="h-1.5 rounded-full bg-inverse" />
      </Animated.View>
    </View>
  );
}
