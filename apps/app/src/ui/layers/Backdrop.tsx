import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Appear } from './Appear';

/** What lies behind a layer's card. Keyboards and screen readers have their own way out, so it is hidden from them. */
export function Backdrop({ dim, onPress }: { dim: boolean; onPress?: () => void }) {
  const { color } = useTheme();
  return (
    <View aria-hidden style={styles.cover} onStartShouldSetResponder={() => true} onResponderRelease={onPress}>
      {dim && <Appear motion="fade" style={{ flex: 1, backgroundColor: color.scrim }} />}
    </View>
  );
}

// It reaches on under the keyboard, which shortens the layer.
const styles = StyleSheet.create({ cover: { position: 'absolute', top: 0, start: 0, end: 0, height: '300%' } });
