import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDirection } from './direction';
import type { Icon } from './icon';

/** Turns a drawing round where the language runs right to left. It must hold no words. */
export function Mirror({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return <View style={[styles.drawing, style, useDirection() === 'rtl' && styles.turned]}>{children}</View>;
}

/** For an icon that points the way of reading or of time. */
export const mirrored = (Glyph: Icon): Icon =>
  function Mirrored(props) {
    return (
      <Mirror>
        <Glyph {...props} />
      </Mirror>
    );
  };

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' }, turned: { transform: [{ scaleX: -1 }] } });
