import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useLayoutEffect, useRef, type KeyboardEvent, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showPanel } from '@/data/panel';
import { Exit } from '@/ui/arrows';
import { takeBackButton } from '@/ui/back-button';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { isImeKey, webProps } from '@/ui/keys';
import { KeyboardSpace } from '@/ui/layers/KeyboardSpace';
import { Sheet, SheetContent, type SheetContentProps } from '@/ui/Sheet';
import { makeStyles, useLayout } from '@/ui/theme';
import { LeaveGuard } from './LeaveGuard';

const leave = () => void showPanel(null);

/** Runs after the menu that led here has given the focus back, and before any field after it takes the focus. */
function NoteFocus({ into }: { into: RefObject<HTMLElement | null> }) {
  useLayoutEffect(() => {
    if (Platform.OS === 'web') into.current = document.activeElement as HTMLElement | null;
  }, [into]);
  return null;
}

/** Not modal, so the chart beside it stays live. */
function SidePanel(content: SheetContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useRef<View>(null);
  const focused = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const opener = focused.current;
    if (!opener) return undefined;
    const element = frame.current as unknown as HTMLElement;
    // Opened by keyboard, it takes the focus. Opened by a click, it leaves the keys to the chart.
    if (opener.matches(':focus-visible')) element.focus();
    return () => {
      if (element.contains(document.activeElement)) opener.focus({ preventScroll: true });
    };
  }, []);
  useEffect(() => takeBackButton(leave), []);

  function leaveOnEscape(event: KeyboardEvent) {
    // React also sends the keys of pickers opened from here, which lie elsewhere in the document.
    if (event.key !== 'Escape' || isImeKey(event.nativeEvent) || !event.currentTarget.contains(event.target as Node))
      return;
    event.preventDefault();
    event.stopPropagation();
    leave();
  }

  return (
    <View
      ref={frame}
      role="dialog"
      tabIndex={-1}
      aria-label={content.title}
      {...webProps({ onKeyDownCapture: leaveOnEscape })}
      style={[styles.side, { paddingTop: 4, paddingBottom: insets.bottom }]}
    >
      <NoteFocus into={focused} />
      <KeyboardSpace>
        <SheetContent {...content} />
      </KeyboardSpace>
    </View>
  );
}

interface PanelProps extends Pick<SheetContentProps, 'title' | 'heading' | 'children'> {
  /** Whether leaving would lose something. */
  dirty: boolean;
  /** What went wrong, when no single field is to blame. */
  error?: string;
  /** Absent where the user may change nothing. */
  onSave?: () => void;
  onDelete?: () => void;
  /** In place of Delete, for what belongs to someone else. */
  onLeave?: () => void;
  /** Small buttons, beside Save. */
  actions?: ReactNode;
  /** Stays in view above the content. */
  tabs?: ReactNode;
  /** With tabs: shown in place of the form and its footer. It fills the panel, and does its own scrolling. */
  cover?: ReactNode;
}

/** The frame of a form: beside the chart on desktop, where it belongs at the end of a row, and a sheet elsewhere. */
export function Panel({
  dirty,
  error,
  onSave,
  onDelete,
  onLeave,
  actions,
  tabs,
  cover,
  children,
  ...content
}: PanelProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const Frame = useLayout() === 'desktop' ? SidePanel : Sheet;
  const footer = !cover && Boolean(error ?? onSave ?? onDelete ?? onLeave ?? actions) && (
    <>
      {error && <Banner inset tone="error" message={error} style={styles.error} />}
      {onDelete && <Button variant="danger" icon={Trash} label={t`Delete`} onPress={onDelete} style={styles.remove} />}
      {onLeave && <Button variant="danger" icon={Exit} label={t`Leave`} onPress={onLeave} style={styles.remove} />}
      {actions && <View style={styles.actions}>{actions}</View>}
      {onSave && <Button variant="primary" label={t`Save`} onPress={onSave} />}
    </>
  );
  return (
    <>
      <Frame {...content} {...(tabs ? { tall: true, scroll: false } : null)} footer={footer} onClose={leave}>
        {tabs ? (
          <>
            <View style={styles.tabs}>{tabs}</View>
            {cover ? (
              <View style={styles.cover}>{cover}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
                {children}
              </ScrollView>
            )}
          </>
        ) : (
          children
        )}
      </Frame>
      {dirty && <LeaveGuard />}
    </>
  );
}

const useStyles = makeStyles(({ color }) => ({
  side: {
    width: 400,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderStartWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
  tabs: { paddingHorizontal: 20, paddingBottom: 8 },
  cover: { flex: 1 },
  form: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20, gap: 16 },
  actions: { flexDirection: 'row' },
  error: { width: '100%' },
  remove: { marginStart: -8, marginEnd: 'auto' },
}));
