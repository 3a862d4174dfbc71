import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Appear } from './layers/Appear';
import { Backdrop } from './layers/Backdrop';
import { Layer } from './layers/Layer';
import { useKeyboardCover } from './layers/use-keyboard-cover';
import { Text } from './Text';
import { makeStyles, useLayout } from './theme';
import { RADIUS, SHADOW } from './tokens';

export interface SheetContentProps {
  title: string;
  /** Shown in place of the title, which then only names the sheet for screen readers. */
  heading?: ReactNode;
  onClose: () => void;
  /** Stays in view below the body, as a row that ends with the main button. */
  footer?: ReactNode;
  /** False leaves the scrolling and the padding to the children. */
  scroll?: boolean;
  children: ReactNode;
}

/** Whether the keyboard leaves room for little more than the field, as on a phone held sideways. */
function useCramped(): boolean {
  const keyboard = useKeyboardCover();
  return useWindowDimensions().height - keyboard < 280 && keyboard > 0;
}

export function SheetContent({ title, heading, onClose, footer, scroll = true, children }: SheetContentProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const cramped = useCramped() && styles.hidden;
  return (
    <>
      <View style={[styles.header, cramped]}>
        <View style={styles.heading}>
          {heading ?? (
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        <IconButton icon={X} label={t`Close`} onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.plainBody}>{children}</View>
      )}
      {footer && <View style={[styles.footer, cramped]}>{footer}</View>}
    </>
  );
}

interface SheetProps extends SheetContentProps {
  wide?: boolean;
  /** Takes all the height it may, for content whose length changes as the user types. */
  tall?: boolean;
}

/** A bottom sheet on phones and a centred card on wider screens. It is open for as long as it is mounted. */
export function Sheet({ wide, tall, ...content }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const phone = useLayout() === 'phone';
  const shape = phone
    ? [styles.bottom, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]
    : [styles.centred, wide && styles.wide];
  return (
    <Layer label={content.title} onClose={content.onClose}>
      <View style={[phone ? styles.bottomStage : styles.centredStage, { paddingTop: insets.top + 24 }]}>
        <Backdrop dim onPress={content.onClose} />
        <Appear motion={phone ? 'rise' : 'pop'} style={[styles.card, shape, tall && styles.tall]}>
          <SheetContent {...content} />
        </Appear>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ color }) => ({
  bottomStage: { flex: 1, justifyContent: 'flex-end' },
  centredStage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  card: { flexShrink: 1, width: '100%', backgroundColor: color.raised, boxShadow: SHADOW.floating },
  bottom: { borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  centred: { maxWidth: 480, maxHeight: 820, borderRadius: RADIUS.sheet, borderWidth: 1, borderColor: color.line },
  wide: { maxWidth: 840 },
  tall: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingStart: 20, paddingEnd: 10, paddingVertical: 8 },
  hidden: { display: 'none' },
  heading: { flex: 1 },
  body: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20, gap: 16 },
  plainBody: { flexGrow: 1, flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: color.line,
  },
}));
