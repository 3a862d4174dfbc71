import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LayerProps {
  label: string;
  role?: 'dialog' | 'alertdialog';
  /** Called for Escape, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export interface LayerHostProps {
  /** Drawn over each layer's own content, since nothing behind a layer can be pressed or heard. */
  overlay?: ReactNode;
  children: ReactNode;
}

export interface AppearProps {
  /** `fade` is for backdrops, `rise` for bottom sheets, `pop` for cards. */
  motion: 'fade' | 'rise' | 'pop';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
