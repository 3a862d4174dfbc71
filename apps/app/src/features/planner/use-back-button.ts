import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the Planner is in front, Android's back button does this instead of leaving it. */
export function useBackButton(leave: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        leave();
        return true;
      });
      return () => listener.remove();
    }, [leave]),
  );
}
