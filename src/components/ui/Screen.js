import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tokens from '../../theme/tokens.json';
import { useBottomClearance } from './insets';
import { OfflineBanner } from './OfflineBanner';
import { useScrollProps } from './use-scroll-props';

/** The frame of a screen. `header` and `footer` stay fixed while `children` fill the rest. */
export function Screen({ header, footer, floatingButton, hasOfflineBanner = true, children }) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, tokens.spacing.screen) }}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? tokens.spacing.screen - bottomClearance : 0}
        className="flex-1"
      >
        {hasOfflineBanner && <OfflineBanner />}
        {header}
        <View className="flex-1">{children}</View>
        {footer && (
          <View className="gap-3 px-screen pt-3" style={{ paddingBottom: bottomClearance }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {floatingButton && (
        <View className="absolute end-screen" style={{ bottom: bottomClearance }}>
          {floatingButton}
        </View>
      )}
    </View>
  );
}

/** A Screen whose content scrolls, and is at least as tall as the viewport. */
export function ScrollScreen({ refresh, children, ...screenProps }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(refresh);
  const bottomClearance = useBottomClearance();
  const paddingBottom = screenProps.footer ? tokens.spacing.screen : bottomClearance;

  return (
    <Screen {...screenProps}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[
          contentContainerStyle,
          { flexGrow: 1 },
          !screenProps.floatingButton && { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
