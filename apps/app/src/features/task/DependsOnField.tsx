import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isBroken } from '@team-gantt/core/rules/link-rules';
import type { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Labelled';
import { Picker } from '@/ui/Picker';
import { DependencyChip } from './DependencyChip';
import type { Target } from './task-edit';
import { searchTasks } from './task-search';
import type { TaskForm } from './use-task-form';

/** An imported task can have thousands of predecessors. */
const CHIPS_AT_ONCE = 20;

interface DependsOnFieldProps {
  form: TaskForm;
  target: Target;
  calendar: WorkingCalendar;
  readOnly: boolean;
}

export function DependsOnField({ form, target: { tree, taskId }, calendar, readOnly }: DependsOnFieldProps) {
  const { t } = useLingui();
  const addButton = useRef<View>(null);
  const [picking, setPicking] = useState(false);
  const [room, setRoom] = useState(CHIPS_AT_ONCE);
  const hidden = Math.max(0, form.dependsOn.length - room);
  const dates = form.start === null || form.end === null ? null : { startDate: form.start, endDate: form.end };
  const label = t`Depends on`;

  function search(query: string) {
    const taken = new Set([taskId, ...form.dependsOn.map(({ from }) => from.task.id)]);
    return searchTasks(tree.roots, query, { offer: (id) => !taken.has(id) });
  }

  function remove(id: string) {
    form.setDependency(id, false);
    if (Platform.OS === 'web') addButton.current?.focus();
  }

  if (readOnly && form.dependsOn.length === 0) return null;
  return (
    <Labelled label={label} error={form.pickError.dependsOn}>
      <View role="group" aria-label={label} style={styles.chips}>
        {hidden > 0 && (
          <Button
            variant="quiet"
            label={plural(hidden, { one: '# more', other: '# more' })}
            onPress={() => setRoom(room * 2)}
          />
        )}
        {form.dependsOn.slice(hidden).map(({ from, link }) => (
          <DependencyChip
            key={from.task.id}
            title={from.task.title}
            link={link}
            broken={dates !== null && isBroken(link, from.summary, dates, calendar)}
            readOnly={readOnly}
            onChange={(fields) => form.editDependency(from.task.id, fields)}
            onRemove={() => remove(from.task.id)}
          />
        ))}
        {!readOnly && (
          <Button
            ref={addButton}
            variant="plain"
            icon={Plus}
            label={t`Add`}
            aria-label={t`Add a dependency`}
            onPress={() => setPicking(true)}
            style={form.dependsOn.length === 0 && styles.alone}
          />
        )}
      </View>
      {picking && (
        <Picker
          label={label}
          anchor={addButton}
          options={search}
          onPick={(id) => form.setDependency(id, true)}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  alone: { marginStart: -8 },
});
