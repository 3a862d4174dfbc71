import { useLingui } from '@lingui/react/macro';
import { startOfWeek, weekdayOf } from '@team-gantt/core/model/day';
import { weekdayBit } from '@team-gantt/core/rules/working-days';
import { View } from 'react-native';
import { useWeekStart } from '@/data/week-start';
import { formatDay } from '@/i18n/dates';
import { Labelled } from '@/ui/Labelled';
import { CONTROL } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface WorkingWeekFieldProps {
  value: number;
  error?: string;
  readOnly: boolean;
  onChange: (workDays: number) => void;
}

export function WorkingWeekField({ value, error, readOnly, onChange }: WorkingWeekFieldProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const first = startOfWeek(0, useWeekStart());
  const label = t`Working week`;
  return (
    <Labelled label={label} error={error} hint={t`Lag, slack and shifts count these days, less the holidays.`}>
      <View role="group" aria-label={label} style={styles.week}>
        {Array.from({ length: 7 }, (_, offset) => {
          const day = first + offset;
          const bit = weekdayBit(weekdayOf(day));
          const working = (value & bit) !== 0;
          return (
            <Touchable
              key={bit}
              role="checkbox"
              aria-label={formatDay(day, 'weekday')}
              aria-checked={working}
              filled={working}
              disabled={readOnly}
              onPress={() => onChange(value ^ bit)}
              style={[styles.day, working && styles.working]}
            >
              <Text variant={working ? 'strong' : 'body'} tone={working ? 'accent' : 'muted'}>
                {formatDay(day, 'weekdayInitial')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ color }) => ({
  week: { flexDirection: 'row', gap: 4 },
  day: {
    flex: 1,
    minHeight: CONTROL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: RADIUS.control,
  },
  working: { borderColor: color.accent, backgroundColor: color.accentTint },
}));
