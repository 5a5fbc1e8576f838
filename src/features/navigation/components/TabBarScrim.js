import { useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useBottomMargin } from '../../../components/ui';
import { useTheme } from '../../../theme/theme-context';
import tokens from '../../../theme/tokens.json';

/** Fades out the content that scrolls behind the tab bar, so that no cut-off text shows beneath it. */
export function TabBarScrim() {
  const gradientId = useId();
  const { colors } = useTheme();
  const height = useBottomMargin() + tokens.spacing.tabBar;

  return (
    <View aria-hidden className="absolute bottom-0 w-full" style={{ height, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.5" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
