import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Suspense, useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import { notify } from '@/data/notices';
import { replica, useReplica } from '@/data/replica';
import { useSession } from '@/data/session';
import { syncNow, useSync } from '@/data/sync';
import { localDigits } from '@/i18n/digits';
import { deferred } from '@/ui/deferred';
import { CONTROL, ICON } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useLayout, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { describeOperation, describeReason } from './wording';

const NotSentSheet = deferred(() => import('./NotSentSheet'));

/** An edit that gets through quicker than this never makes the indicator flicker. */
const QUIET_MS = 500;

function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? QUIET_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

/** Says why, each time the server refuses an edit. */
function useRefusalNotices(indicator: RefObject<View | null>, onView: (open: true) => void) {
  const { t } = useLingui();
  useEffect(() => {
    function view() {
      // The toast goes, so the focus needs another place to come back to.
      if (Platform.OS === 'web') indicator.current?.focus();
      notify(null);
      onView(true);
    }
    let known = new Set(replica.notSent.map(({ operation }) => operation.id));
    return replica.subscribe((event) => {
      if (event.type !== 'status') return;
      const item = replica.notSent.find(({ operation }) => !known.has(operation.id));
      known = new Set(replica.notSent.map(({ operation }) => operation.id));
      if (!item) return;
      const reason = describeReason(item);
      notify({
        // It may come long after the edit, and on another screen.
        text: [describeOperation(item.operation), t`Not sent: ${reason}`].join('\n'),
        action: { label: t({ message: 'View', comment: 'Button' }), run: view },
      });
    });
  }, [t, indicator, onView]);
}

function Indicator() {
  const { t } = useLingui();
  const { color } = useTheme();
  const roomy = useLayout() !== 'phone';
  const online = useSync((sync) => sync.online);
  const busy = useSync((sync) => sync.busy);
  const outdated = useSync((sync) => sync.outdated);
  const unsent = useReplica(() => replica.unsent);
  const refused = useReplica(() => replica.notSent.length);
  const syncing = useLasting(busy || unsent > 0);
  const [listOpen, setListOpen] = useState(false);
  const indicator = useRef<View>(null);
  useRefusalNotices(indicator, setListOpen);

  let [Glyph, label] = [CloudCheck, t`Synced`];
  if (refused > 0) [Glyph, label] = [CloudAlert, plural(refused, { one: '# not sent', other: '# not sent' })];
  else if (outdated) [Glyph, label] = [CloudAlert, t`Update needed`];
  else if (!online)
    [Glyph, label] = [
      CloudOff,
      unsent > 0 ? plural(unsent, { one: 'Offline, # edit waiting', other: 'Offline, # edits waiting' }) : t`Offline`,
    ];
  else if (syncing) [Glyph, label] = [CloudUpload, t`Syncing…`];
  const tone = refused > 0 ? 'late' : 'muted';
  const count = refused || (online ? 0 : unsent);

  async function onPress() {
    if (refused > 0) return setListOpen(true);
    if (outdated)
      return notify({ text: t`This server needs a newer version of the app. Your edits are kept until you update.` });
    const text = (await syncNow())
      ? t`Everything is synced.`
      : t`The server cannot be reached. Your edits are kept on this device, and sent when it can.`;
    notify({ text });
  }

  return (
    <>
      <Touchable ref={indicator} aria-label={label} onPress={onPress} style={styles.indicator}>
        <Glyph size={ICON} color={color[tone]} />
        {(roomy || count > 0) && (
          <Text variant="label" tone={tone} numberOfLines={1}>
            {roomy ? label : localDigits(count)}
          </Text>
        )}
      </Touchable>
      <Suspense>{listOpen && <NotSentSheet onClose={() => setListOpen(false)} />}</Suspense>
    </>
  );
}

/** Synced, offline with a count, or refused with the way to the reasons. Nothing without an account. */
export function SyncIndicator() {
  return useSession((session) => session !== null) && <Indicator />;
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: CONTROL,
    minWidth: CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
});
