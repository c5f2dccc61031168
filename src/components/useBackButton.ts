import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while `isActive`. The most recently activated handler wins. */
export function useBackButton(isActive: boolean, handler: () => void): void {
  const handleBackPress = useEffectEvent(handler);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
