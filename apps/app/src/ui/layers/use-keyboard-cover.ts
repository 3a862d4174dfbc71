import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the window's height the on-screen keyboard takes. */
export const useKeyboardCover = (): number => useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
