import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a handler, Android's Back button runs it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
