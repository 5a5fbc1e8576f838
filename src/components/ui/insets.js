import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tokens from '../../theme/tokens.json';

export const HasTabBarContext = createContext(false);

/** Returns the distance that keeps content clear of the home indicator, and at least the screen margin. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, tokens.spacing.screen);
}

/** Returns the distance that also keeps content clear of the floating tab bar, on screens that have one. */
export function useBottomClearance() {
  const tabBarClearance = useContext(HasTabBarContext) ? tokens.spacing.tabBar + tokens.spacing.screen : 0;
  return useBottomMargin() + tabBarClearance;
}
