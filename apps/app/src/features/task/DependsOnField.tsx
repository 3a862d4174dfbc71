import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Labelled } from '@/ui/Labelled';
import { CONTROL } from '@/ui/metrics';
import { Picker } from '@/ui/Picker';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import type { Target } from './task-edit';
import { searchTasks } from './task-search';
import type { TaskForm } from './use-task-form';

/** An imported task can have thousands of predecessors. */
const CHIPS_AT_ONCE = 20;

interface DependsOnFieldProps {
  form: TaskForm;
  target: Target;
  readOnly: boolean;
}

export function DependsOnField({ form, target: { tree, taskId }, readOnly }: DependsOnFieldProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const addButton = useRef<View>(null);
  const [picking, setPicking] = useState(false);
  const [room, setRoom] = useState(CHIPS_AT_ONCE);
  const hidden = Math.max(0, form.dependsOn.length - room);
  const label = t`Depends on`;

  function search(query: string) {
    const taken = new Set([taskId, ...form.dependsOn]);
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
        {hidden > 0 && <Button variant="quiet" label={t`${hidden} more`} onPress={() => setRoom(room * 2)} />}
        {form.dependsOn.slice(hidden).map((id) => {
          const title = tree.node(id)?.task.title;
          return (
            <View key={id} style={[styles.chip, readOnly && styles.fixed]}>
              <Text variant="control" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              {!readOnly && <IconButton small icon={X} label={t`Remove ${title}`} onPress={() => remove(id)} />}
            </View>
          );
        })}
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

const useStyles = makeStyles(({ color }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    borderRadius: RADIUS.control,
    backgroundColor: color.hover,
  },
  fixed: { minHeight: CONTROL, paddingEnd: 16 },
  title: { flexShrink: 1, marginEnd: -4 },
  alone: { marginStart: -8 },
}));
