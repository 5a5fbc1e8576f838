import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Android's view feedback follows the user's touch-feedback setting and needs no VIBRATE permission.
const EFFECTS = Platform.select({
  android: {
    selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    success: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  },
  ios: {
    selection: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
  },
});

export const haptics = {
  playSelection: () => playEffect(EFFECTS.selection),
  playSuccess: () => playEffect(EFFECTS.success),
};

async function playEffect(effect) {
  try {
    await effect();
  } catch {
    // A phone without a haptic engine must not fail the action that the effect accompanies.
  }
}
