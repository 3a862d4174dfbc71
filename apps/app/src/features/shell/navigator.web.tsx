/**
 * The router's own navigators bring headers and animations that the web build does not use, and draw several times for
 * each change of screen.
 */
import { Navigator, type StackRouter, type TabRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** It has no state of its own, since the router throws if its content is drawn again without the navigator. */
function Content({ children }: { children: ReactNode }) {
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}

/** `children` must include `Screens`. */
export function BareNavigator({
  router,
  children,
}: {
  router: typeof StackRouter | typeof TabRouter;
  children: ReactNode;
}) {
  return (
    <Navigator router={router}>
      <Content>{children}</Content>
    </Navigator>
  );
}

/** The current screen, with those shown before kept hidden. */
export function Screens() {
  const { state, descriptors } = Navigator.useContext();
  const current = state.routes[state.index]?.key;
  const [shown, setShown] = useState([current]);
  const kept = state.routes.map(({ key }) => key).filter((key) => key === current || shown.includes(key));
  if (!shown.includes(current)) setShown(kept);
  return kept.map((key) => (
    <View key={key} style={key === current ? styles.current : styles.hidden}>
      {descriptors[key]?.render()}
    </View>
  ));
}

const styles = StyleSheet.create({ current: { flex: 1, overflow: 'hidden' }, hidden: { display: 'none' } });
