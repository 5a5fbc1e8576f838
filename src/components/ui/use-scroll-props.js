import { useMemo } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme/theme-context';
import tokens from '../../theme/tokens.json';
import { useBottomClearance } from './insets';

/** Lets the last row scroll above a floating button or a toast. */
const FLOATING_CLEARANCE = tokens.spacing.floatingButton + tokens.spacing.screen;

/**
 * Returns the props of a screen's ScrollView or list: margins, bottom clearance and pull to refresh.
 * @param {{ isRefreshing: boolean, refresh: () => void }} [refresh]
 */
export function useScrollProps(refresh) {
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance() + FLOATING_CLEARANCE;
  const contentContainerStyle = useMemo(
    () => ({ paddingHorizontal: tokens.spacing.screen, paddingBottom }),
    [paddingBottom],
  );

  return {
    contentContainerStyle,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.refresh}
        tintColor={colors.textMuted}
        colors={[colors.onAccent]}
        progressBackgroundColor={colors.accent}
      />
    ),
  };
}
