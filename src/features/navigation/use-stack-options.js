import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocale } from '../../i18n/locale-context';

/** Returns the screen options of a stack, whose transitions follow the layout direction. */
export function useStackOptions() {
  const { isRtl } = useLocale();
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, animation: getStackAnimation({ isRtl, isMotionReduced }) };
}

export function getStackAnimation({ isRtl, isMotionReduced }) {
  if (isMotionReduced) return 'fade';
  // iOS mirrors its default transition and back gesture itself, whereas Android's animations are physical.
  if (Platform.OS === 'ios') return 'default';
  return isRtl ? 'ios_from_left' : 'ios_from_right';
}
