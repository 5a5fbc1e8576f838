import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Card, joinClassNames } from '../../../components/ui';

const HIGHLIGHT_DURATION_MS = 500;

const BUBBLES = [
  { bubbleClasses: 'w-3/4 self-start', plainLineClass: 'w-11/12', markedLineClass: 'w-3/5' },
  { bubbleClasses: 'w-3/5 self-end', plainLineClass: 'w-1/2', markedLineClass: 'w-full' },
  { bubbleClasses: 'w-2/3 self-start', plainLineClass: 'w-4/5', markedLineClass: 'w-3/4' },
];

/** Three chat bubbles, of which the first `highlightCount` have their bottom line highlighted. */
export function ProgressIllustration({ highlightCount }) {
  return (
    <Card aria-hidden className="mt-3 gap-2 p-4">
      {BUBBLES.map(({ bubbleClasses, plainLineClass, markedLineClass }, index) => (
        <View key={bubbleClasses} className={joinClassNames('gap-1 rounded-tile bg-background p-2', bubbleClasses)}>
          <View className={joinClassNames('ms-1.5 mt-1.5 h-2 rounded-full bg-border', plainLineClass)} />
          <MarkedLine isHighlighted={index < highlightCount} className={markedLineClass} />
        </View>
      ))}
    </Card>
  );
}

function MarkedLine({ isHighlighted, className }) {
  const highlightStyle = useAnimatedStyle(
    () => ({ width: withTiming(isHighlighted ? '100%' : '0%', { duration: HIGHLIGHT_DURATION_MS }) }),
    [isHighlighted],
  );
  return (
    <View className={joinClassNames('h-5 justify-center', className)}>
      <View className="absolute size-full flex-row">
        <Animated.View style={highlightStyle}>
          <View className="h-5 rounded-md bg-accent" />
        </Animated.View>
      </View>
      <View
        className={joinClassNames('mx-1.5 h-2 rounded-full', isHighlighted ? 'bg-on-accent opacity-40' : 'bg-border')}
      />
    </View>
  );
}
