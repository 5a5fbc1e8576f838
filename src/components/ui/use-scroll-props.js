import { useMemo } from 'react';
import { RefreshControl } from 'react-native';

import { useErrorMessage } from '../../i18n/use-error-message';
import { ApiError } from '../../lib/api-error';
import { useTheme } from '../../theme/theme-context';
import tokens from '../../theme/tokens.json';
import { useBottomClearance } from './insets';
import { showToast } from './ToastHost';

/** Lets the last row scroll above a floating button or a toast. */
const FLOATING_CLEARANCE = tokens.spacing.floatingButton + tokens.spacing.screen;
/** The offline banner, a screen's missing state and Sign-in already explain these. */
const EXPLAINED_ERROR_CODES = ['offline', 'not_found', 'unauthorized'];

/**
 * Returns the props of a screen's ScrollView or list: margins, bottom clearance and pull to refresh.
 * @param {{ isRefreshing: boolean, refresh: () => void }} [refresh]
 */
export function useScrollProps(refresh) {
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const paddingBottom = useBottomClearance() + FLOATING_CLEARANCE;
  const contentContainerStyle = useMemo(
    () => ({ paddingHorizontal: tokens.spacing.screen, paddingBottom }),
    [paddingBottom],
  );

  function reportRefreshError(error) {
    if (error instanceof ApiError && !EXPLAINED_ERROR_CODES.includes(error.code)) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  }

  return {
    contentContainerStyle,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={() => refresh.refresh().catch(reportRefreshError)}
        tintColor={colors.textMuted}
        colors={[colors.onAccent]}
        progressBackgroundColor={colors.accent}
      />
    ),
  };
}
