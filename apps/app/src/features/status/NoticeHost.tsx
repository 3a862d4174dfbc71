import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { notify, useNotice } from '@/data/notices';
import { useLayout } from '@/ui/theme';
import { Toast } from '@/ui/Toast';

const SHOWN_MS = 7000;
/** An offer needs a decision, and a look at the chart first. */
const OFFERED_MS = 15_000;

/** Shows the latest notice for a few seconds. */
export function NoticeHost() {
  const notice = useNotice();
  const [turn, setTurn] = useState(0);
  useEffect(() => useNotice.subscribe(() => setTurn((last) => last + 1)), []);
  const insets = useSafeAreaInsets();
  const phone = useLayout() === 'phone';
  useEffect(() => {
    if (!notice) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => notify(null), notice.offer ? OFFERED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const actions = [notice?.offer, notice?.action].flatMap((each) =>
    each ? { label: each.label, onPress: each.run } : [],
  );
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.host, phone && styles.besideAdd, { bottom: insets.bottom + (phone ? 72 : 24) }]}
    >
      {notice && <Toast turn={turn} message={notice.text} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: 12,
    end: 12,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  besideAdd: { end: 84, justifyContent: 'flex-start' },
});
