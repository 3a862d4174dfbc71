import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Appear } from './Appear';

/** What lies behind a layer's card. Keyboards and screen readers have their own way out, so it is hidden from them. */
export function Backdrop({ dim, onPress }: { dim: boolean; onPress?: () => void }) {
  const { color } = useTheme();
  // A browser follows a tap with a click. That click must neither reach what the backdrop covered, nor close a layer
  // that the same tap has just opened.
  const pressed = useRef(false);
  const handlers =
    Platform.OS === 'web'
      ? { onPointerDown: () => (pressed.current = true), onClick: () => pressed.current && onPress?.() }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
  return (
    <View aria-hidden style={styles.cover} {...handlers}>
      {dim && <Appear motion="fade" style={{ flex: 1, backgroundColor: color.scrim }} />}
    </View>
  );
}

// It reaches on under the keyboard, which shortens the layer.
const styles = StyleSheet.create({ cover: { position: 'absolute', top: 0, start: 0, end: 0, height: '300%' } });
