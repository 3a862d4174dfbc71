import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/DateField';
import { formatDay } from '@/i18n/dates';
import { localDigits, plainDigits } from '@/i18n/digits';
import { joinFacts } from '@/i18n/facts';
import { ALIGN } from '@/ui/direction';
import { Input } from '@/ui/Input';
import { Labelled } from '@/ui/Labelled';
import { IS_TOUCH } from '@/ui/metrics';
import { Slider } from '@/ui/Slider';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { dayText, pickStart } from './task-form';
import type { TaskForm } from './use-task-form';

interface ScheduleFieldsProps {
  form: TaskForm;
  /** They come from the subtasks, and are only shown. */
  derived: boolean;
  readOnly: boolean;
  onSubmit: () => void;
  /** Goes between the dates and the progress. */
  children: ReactNode;
}

/** Start, end, milestone and progress. */
export function ScheduleFields({ form, derived, readOnly, onSubmit, children }: ScheduleFieldsProps) {
  const { t } = useLingui();
  const { start, end, values } = form;
  const range = start !== null && end !== null && start <= end ? { firstDay: start, lastDay: end } : undefined;
  const days = range && range.lastDay - range.firstDay + 1;
  const weekday = (day: number | null) => (day === null ? ' ' : formatDay(day, 'weekday'));
  const typed = (name: 'startDate' | 'endDate' | 'progress') => ({
    value: values[name],
    readOnly: derived || readOnly,
    onChangeText: (text: string) => form.edit({ [name]: text }),
    onBlur: () => form.commit(name),
    onSubmitEditing: IS_TOUCH ? undefined : onSubmit,
  });
  const progressError = form.errorOf('progress');

  return (
    <>
      <View style={styles.dates}>
        <DateField
          {...typed('startDate')}
          label={values.milestone ? t`Date` : t({ message: 'Start', comment: 'The first day of a task' })}
          pickLabel={values.milestone ? t`Choose the day` : t`Choose the first day`}
          hint={weekday(start)}
          error={form.errorOf('startDate')}
          range={range}
          onPick={(day) => form.edit(pickStart(form, form.edits, day))}
          style={styles.date}
        />
        {!values.milestone && (
          <DateField
            {...typed('endDate')}
            label={t({ message: 'End', comment: 'The last day of a task' })}
            pickLabel={t`Choose the last day`}
            hint={days ? joinFacts([weekday(end), plural(days, { one: '# day', other: '# days' })]) : weekday(end)}
            error={form.errorOf('endDate')}
            range={range}
            onPick={(day) => {
              form.edit({ endDate: dayText(day) });
              form.commit('endDate');
            }}
            style={styles.date}
          />
        )}
      </View>
      {!derived && (!readOnly || values.milestone) && (
        <View style={styles.milestone}>
          <Text>{t`Milestone`}</Text>
          <Switch
            label={t`Milestone`}
            value={values.milestone}
            disabled={readOnly}
            onChange={(milestone) => form.edit({ milestone })}
          />
        </View>
      )}
      {children}
      <Labelled
        label={t`Progress`}
        error={progressError}
        hint={derived ? t`Dates and progress come from the subtasks.` : undefined}
      >
        <View style={styles.progress}>
          <Slider
            label={t`Progress`}
            value={Math.min(100, Math.max(0, Number.parseInt(plainDigits(values.progress), 10) || 0))}
            disabled={derived || readOnly}
            onChange={(progress) => form.edit({ progress: localDigits(progress) })}
          />
          <Input
            {...typed('progress')}
            label={t`Percent done`}
            inputMode="numeric"
            invalid={Boolean(progressError)}
            after={<Text tone="muted">%</Text>}
            boxStyle={styles.percentBox}
            style={styles.percent}
          />
        </View>
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  date: { flexGrow: 1, flexBasis: 156 },
  milestone: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -8 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  percentBox: { width: IS_TOUCH ? 76 : 64, paddingEnd: 10 },
  percent: { paddingStart: 4, paddingEnd: 2, textAlign: ALIGN.end },
});
