import { usePathname } from 'expo-router';
import { useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { notify, useNotice } from '@/data/notices';
import { useLayout } from '@/ui/theme';
import { Toast } from '@/ui/Toast';

const SHOWN_MS = 7000;
/** An offer needs a decision, and a look at the chart first. */
const OFFERED_MS = 15_000;
/** Their foot holds the newest message and the composer. */
const CHAT_PATHS = ['/chat', '/chats'];

const openLayers = new Set<string>();

/** `layers` were open when the notice came, and still are. It shows over the last, or without one, on the screen. */
const usePlace = create(() => ({ turn: 0, layers: [] as string[] }));

useNotice.subscribe((notice) =>
  usePlace.setState(({ turn }) => ({ turn: turn + 1, layers: notice ? [...openLayers] : [] })),
);

/** The live region is there before any notice, or a screen reader would miss the first. */
function Region({ layer, style }: { layer?: string; style: StyleProp<ViewStyle> }) {
  const { turn, layers } = usePlace();
  const notice = useNotice();
  const here = layers.at(-1) === layer;
  const actions = [notice?.offer, notice?.action].flatMap((each) =>
    each ? { label: each.label, onPress: each.run } : [],
  );
  return (
    <View role={here ? 'status' : undefined} aria-live="polite" style={[styles.region, style]}>
      {here && notice && <Toast turn={turn} message={notice.text} actions={actions} />}
    </View>
  );
}

/** Shows the latest notice for a few seconds. */
export function NoticeHost() {
  const notice = useNotice();
  const insets = useSafeAreaInsets();
  const phone = useLayout() === 'phone';
  const inChat = CHAT_PATHS.includes(usePathname());
  useEffect(() => {
    if (!notice) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => notify(null), notice.offer ? OFFERED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (inChat) return <Region style={{ top: insets.top + 64 }} />;
  return <Region style={[phone && styles.besideButton, { bottom: insets.bottom + (phone ? 72 : 24) }]} />;
}

/** Shows a notice that comes while its layer is the top one. An earlier one stays behind, out of the way. */
export function NoticeOverLayer() {
  const layer = useId();
  const insets = useSafeAreaInsets();
  const phone = useLayout() === 'phone';
  useLayoutEffect(() => {
    openLayers.add(layer);
    return () => {
      openLayers.delete(layer);
      usePlace.setState(({ layers }) => ({ layers: layers.filter((each) => each !== layer) }));
    };
  }, [layer]);
  return <Region layer={layer} style={[phone && styles.besideButton, { top: insets.top + 12 }]} />;
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    start: 12,
    end: 12,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Clear of Add, or of a sheet's Close.
  besideButton: { end: 84, justifyContent: 'flex-start' },
});
