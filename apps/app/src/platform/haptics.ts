import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, `selectionAsync` drives the motor itself, whatever the user has set for touch feedback.
const play = async () =>
  Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Long_Press) : selectionAsync();

/** A light tick under the finger. A device that cannot give one stays silent. */
export const tick = (): void => void play().catch(() => undefined);
