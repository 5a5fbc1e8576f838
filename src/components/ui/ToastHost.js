import { AccessibilityInfo, Keyboard, View } from 'react-native';
import Toast from 'react-native-toast-message';

import tokens from '../../theme/tokens.json';
import { joinClassNames } from './class-names';
import { FLOATING_STYLE } from './floating-style';
import { useBottomMargin } from './insets';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
const TOAST_TYPE = 'message';
const TOAST_CONFIG = { [TOAST_TYPE]: ({ isVisible, props }) => <ToastMessage isVisible={isVisible} {...props} /> };

/** @param {{ message: string, tone?: 'danger', action?: { label: string, onPress: () => void } }} toast */
export function showToast(toast) {
  // On Android the library does not lift a toast above the keyboard.
  Keyboard.dismiss();
  Toast.show({ type: TOAST_TYPE, props: toast, visibilityTime: toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast() {
  Toast.hide();
}

/** Displays the toasts of `showToast` above the tab bar. */
export function ToastHost() {
  const bottomOffset = useBottomMargin() + tokens.spacing.tabBar + tokens.spacing.screen;
  return <Toast config={TOAST_CONFIG} type={TOAST_TYPE} position="bottom" bottomOffset={bottomOffset} />;
}

function ToastMessage({ isVisible, message, tone, action }) {
  if (!message) return null;

  function handleActionPress() {
    hideToast();
    action.onPress();
  }

  // The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
  return (
    <View aria-hidden={!isVisible} className="max-w-full px-screen">
      <View
        className={joinClassNames(
          'min-h-control flex-row items-center gap-4 rounded-sheet px-5',
          tone === 'danger' ? 'bg-danger' : 'bg-inverse',
        )}
        style={FLOATING_STYLE}
      >
        <Text color="onInverse" className="shrink py-3">
          {message}
        </Text>
        {action && <TextButton label={action.label} color="onInverse" onPress={handleActionPress} />}
      </View>
    </View>
  );
}
