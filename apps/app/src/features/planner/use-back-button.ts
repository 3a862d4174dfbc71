import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { takeBackButton } from '@/ui/back-button';

/** While the Planner is in front, Android's back button does this instead of leaving it. */
export function useBackButton(leave: () => void): void {
  useFocusEffect(useCallback(() => takeBackButton(leave), [leave]));
}
