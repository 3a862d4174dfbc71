import { useLingui } from '@lingui/react/macro';
import { startOfMonth } from '@team-gantt/core/model/day';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { formatDay } from '@/i18n/dates';
import { CONTROL, TYPE } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useLayout, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useChart, useViewport, type Chart } from './chart';
import { runCommand } from './input/commands';
import { estimateWidth } from './scene/captions';

const MOST_TEXT_SCALE = 1.3;
/** The padding and the arrow. */
const AROUND_TEXT = 36;
/** About what a phone's other buttons leave, until it is measured. */
const PHONE_ROOM = 180;

/** Names the month in view as fully as the toolbar has room for, and opens the month calendar. */
export function MonthButton({ chart, ref, width }: { chart: Chart; ref: Ref<View>; width?: number }) {
  const { t } = useLingui();
  const { color } = useTheme();
  const [measured, setMeasured] = useState(useLayout() === 'phone' ? PHONE_ROOM : Infinity);
  // A tab that is hidden has no width.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setMeasured(layout.width);
  const fontSize = TYPE.title.fontSize * Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE);
  useChart(chart, (state) => state.markedDay);
  const day = useViewport(chart, () => startOfMonth(chart.focusDay));
  const month = formatDay(day, 'monthYear');
  const fits = (text: string) => estimateWidth(text, fontSize) + AROUND_TEXT <= (width ?? measured);
  const shortened = () => [formatDay(day, 'shortMonthYear')].find(fits) ?? formatDay(day, 'month');
  return (
    <View style={styles.room} onLayout={width === undefined ? measure : undefined}>
      <Touchable
        ref={ref}
        aria-label={t`${month}, month calendar`}
        onPress={() => runCommand(chart, 'month')}
        style={styles.button}
      >
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.text}>
          {fits(month) ? month : shortened()}
        </Text>
        <ChevronDown size={16} color={color.text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexDirection: 'row' },
  button: {
    minHeight: CONTROL,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
