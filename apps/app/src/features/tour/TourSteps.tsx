import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stage } from '@/components/drawing/shapes';
import { Button } from '@/ui/Button';
import { keyProps } from '@/ui/keys';
import { Appear } from '@/ui/layers/Appear';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { RADIUS, SHADOW } from '@/ui/tokens';
import { STEPS, type Step } from './steps';
import { Swipeable } from './Swipeable';

export function TourSteps({ onReach, onFinish }: { onReach: (step: Step) => void; onFinish: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const phone = useLayout() === 'phone';
  const [index, setIndex] = useState(0);
  const step = STEPS[index] as Step;
  const [number, total] = [index + 1, STEPS.length];
  const last = number === total;

  const frame = useRef<View>(null);
  // The arrow keys need the focus in here, also after Back has gone away with it.
  const first = index === 0;
  useEffect(() => {
    if (Platform.OS === 'web' && first) frame.current?.focus();
  }, [first]);

  function turn(by: number) {
    const target = STEPS[index + by];
    if (!target) return;
    setIndex(index + by);
    onReach(target);
  }

  return (
    <View
      ref={frame}
      tabIndex={-1}
      {...keyProps({ ArrowRight: () => turn(1), ArrowLeft: () => turn(-1) })}
      style={[
        styles.frame,
        phone ? [styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }] : styles.card,
      ]}
    >
      <View style={styles.header}>
        <Text variant="label" tone="muted">{t`Step ${number} of ${total}`}</Text>
        <Button variant="quiet" label={t`Skip`} onPress={onFinish} />
      </View>
      <ScrollView contentContainerStyle={styles.body}>
        <Swipeable onSwipe={turn}>
          <View style={[styles.backdrop, phone && styles.tallBackdrop]}>
            <Appear key={index} motion="pop">
              <Stage width={Math.min(phone ? window.width - 48 : 400, window.height * 0.55)}>
                <step.Picture />
              </Stage>
            </Appear>
          </View>
          <View aria-live="polite" style={[styles.words, phone && styles.tallWords]}>
            <Text role="heading" aria-level={2} variant="display" style={styles.centred}>
              {t(step.title)}
            </Text>
            <Text tone="muted" style={[styles.centred, styles.lead]}>
              {t(step.body)}
            </Text>
          </View>
        </Swipeable>
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.side}>{!first && <Button label={t`Back`} onPress={() => turn(-1)} />}</View>
        <View aria-hidden style={styles.dots}>
          {STEPS.map((other) => (
            <View key={other.title.id} style={[styles.dot, other === step && styles.currentDot]} />
          ))}
        </View>
        <View style={[styles.side, styles.end]}>
          <Button variant="primary" label={last ? t`Done` : t`Next`} onPress={last ? onFinish : () => turn(1)} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  frame: { outlineStyle: 'solid', outlineWidth: 0 },
  page: { flex: 1, backgroundColor: color.surface },
  card: {
    flexShrink: 1,
    width: 560,
    margin: 'auto',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
    boxShadow: SHADOW.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
    paddingStart: 20,
    paddingEnd: 12,
  },
  body: { flexGrow: 1 },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 16,
    paddingVertical: 20,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: color.accentTint,
  },
  tallBackdrop: { flexGrow: 1 },
  words: { minHeight: 144, alignItems: 'center', gap: 10, paddingHorizontal: 24, paddingTop: 24 },
  tallWords: { minHeight: 220, paddingTop: 32 },
  centred: { textAlign: 'center' },
  lead: { maxWidth: 400 },
  footer: { flexDirection: 'row', alignItems: 'center', padding: 16 },
  side: { flex: 1, alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: color.edge },
  currentDot: { width: 18, backgroundColor: color.accent },
}));
