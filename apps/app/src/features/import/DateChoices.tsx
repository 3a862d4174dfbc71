import { useLingui } from '@lingui/react/macro';
import type { DateOrder, DateQuestion } from '@team-gantt/core/formats/plan/refusal';
import type { DayCount } from '@team-gantt/core/formats/table/durations';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { formatDay } from '@/i18n/dates';
import { Labelled } from '@/ui/Labelled';
import { CONTROL, ICON } from '@/ui/metrics';
import { useRadioGroup } from '@/ui/roving-focus';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { Section } from './Section';

interface ChoiceProps<T> {
  value: T | undefined;
  onChange: (value: T) => void;
}

/** No answer is chosen beforehand: a wrong default would move every task without a word. */
export function DateOrderQuestion({ question, value, onChange }: ChoiceProps<DateOrder> & { question: DateQuestion }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const { row, text, readings } = question;
  const orders = readings.map(({ order }) => order);
  const radio = useRadioGroup(orders, value ?? orders[0]!, onChange);
  const names = { dmy: t`Day first`, mdy: t`Month first`, ymd: t`Year first` };
  const title = t`Which day is ${text}?`;
  return (
    <Section title={title} note={t`Row ${row}. Your answer holds for every date.`}>
      <View role="radiogroup" aria-label={title} style={styles.answers}>
        {readings.map(({ order, day }) => (
          <Touchable
            key={order}
            {...radio(order)}
            aria-checked={order === value}
            style={[styles.answer, order === value && styles.chosen]}
          >
            <View style={styles.words}>
              <Text variant="control">{formatDay(day, 'medium')}</Text>
              <Text variant="caption" tone="muted">
                {names[order]}
              </Text>
            </View>
            {order === value && <Check size={ICON} color={color.accent} />}
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

export function DayCountChoice({ value = 'working', onChange }: ChoiceProps<DayCount>) {
  const { t } = useLingui();
  const label = t`Durations count`;
  const options = [
    { value: 'working', label: t`Working days` },
    { value: 'calendar', label: t`Calendar days` },
  ] as const;
  return (
    <Labelled label={label}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}

const useStyles = makeStyles(({ color }) => ({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8 },
  answer: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: RADIUS.control,
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentTint },
  words: { flex: 1 },
}));
