import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button, ahead of whoever took it earlier. Returns how to give it up. */
export function takeBackButton(onBack: () => void): (() => void) | undefined {
  if (Platform.OS === 'web') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
