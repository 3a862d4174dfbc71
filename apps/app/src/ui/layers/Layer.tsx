import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { takeBackButton } from '../back-button';
import type { LayerHostProps, LayerProps } from './contract';
import { KeyboardSpace } from './KeyboardSpace';

// iOS cannot present one Modal above a sibling, so layers are plain views that one host draws in order of opening.
const useLayers = create<ReadonlyMap<string, LayerProps>>(() => new Map());

function change(edit: (layers: Map<string, LayerProps>) => void): void {
  const layers = new Map(useLayers.getState());
  edit(layers);
  useLayers.setState(layers, true);
}

/** Covers the app and every earlier layer while it is mounted. Its children see only the contexts above the host. */
export function Layer(props: LayerProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => change((layers) => layers.delete(id));
  }, [id]);
  useLayoutEffect(() => change((layers) => layers.set(id, props)), [id, props]);
  return null;
}

function Layers({ overlay }: Pick<LayerHostProps, 'overlay'>) {
  const layers = [...useLayers()];
  const closeTop = layers.at(-1)?.[1].onClose;
  useEffect(() => closeTop && takeBackButton(closeTop), [closeTop]);

  return layers.map(([id, { label, role = 'dialog', onClose, children }], index) => (
    <View
      key={id}
      role={role}
      aria-label={label}
      aria-modal={index === layers.length - 1}
      aria-hidden={index < layers.length - 1}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardSpace>{children}</KeyboardSpace>
      {overlay}
    </View>
  ));
}

/** Wraps the app once, at its root. */
export function LayerHost({ overlay, children }: LayerHostProps): ReactNode {
  const covered = useLayers((layers) => layers.size > 0);
  return (
    <KeyboardProvider>
      <View aria-hidden={covered} collapsable={false} style={[styles.fill, covered && styles.covered]}>
        {children}
      </View>
      <Layers overlay={overlay} />
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On Android, gesture handlers would see through a clear backdrop.
  covered: { pointerEvents: 'none' },
});
