import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useContext, useLayoutEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tokens from '../../theme/tokens.json';
import { useBottomMargin } from './insets';
import { RegisterSheetContext } from './sheet-context';
import { hideToast } from './ToastHost';
import { useBackHandler } from './use-back-handler';
import { useMountedCallback } from './use-mounted-callback';

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

// These replace the library's own parts, whose accessibility labels are fixed English strings.
const Container = ({ children }) => (
  <View aria-modal style={styles.overlay}>
    {children}
  </View>
);
const Background = () => <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
const Handle = () => <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;

function Backdrop({ onPress, ...props }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        accessibilityLabel={null}
      >
        <Pressable testID="sheet-backdrop" className="flex-1" onPress={onPress} />
      </BottomSheetBackdrop>
    </View>
  );
}

/**
 * Adapts the imperative BottomSheetModal to a component that is open while mounted. `onRequestClose` reports a press
 * on the backdrop or on Android's back button; `onSwipeClose` reports that the user has swiped the sheet away.
 */
export function SheetModal({ isSwipeEnabled, onRequestClose, onSwipeClose, children }) {
  const modalRef = usePresentedModal();
  // The modal outlives this component by its closing animation, when a late call would close the sheet that replaced it.
  const requestClose = useMountedCallback(onRequestClose);
  const handleDismiss = useMountedCallback(onSwipeClose);
  const topInset = useSafeAreaInsets().top + tokens.spacing.screen;
  const paddingBottom = useBottomMargin();
  const renderBackdrop = useCallback((props) => <Backdrop {...props} onPress={requestClose} />, [requestClose]);
  useBackHandler(onRequestClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={topInset}
      enablePanDownToClose={isSwipeEnabled}
      keyboardBlurBehavior="restore"
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      containerComponent={Container}
      backgroundComponent={Background}
      handleComponent={Handle}
      backdropComponent={renderBackdrop}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function usePresentedModal() {
  const modalRef = useRef(null);
  const registerSheet = useContext(RegisterSheetContext);
  useLayoutEffect(() => registerSheet(), [registerSheet]);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    hideToast();
    modal.present();
    return () => {
      Keyboard.dismiss();
      modal.dismiss();
    };
  }, []);
  return modalRef;
}
