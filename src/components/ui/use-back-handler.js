import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while mounted. The most recently mounted handler takes precedence. */
export function useBackHandler(onBack) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
