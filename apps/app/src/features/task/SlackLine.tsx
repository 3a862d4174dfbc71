import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { criticalPathOf } from '@/data/schedule';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import type { Target } from './task-edit';

/** Slack takes a pass over the whole project, so in a larger one it waits for a pause in the editing. */
const AT_ONCE_TASKS = 5000;
const PAUSE_MS = 400;

function slackNow({ tree, taskId }: Pick<Target, 'tree' | 'taskId'>, calendar: WorkingCalendar): number | null {
  const node = tree.node(taskId);
  return node ? criticalPathOf(tree, calendar).slackOf(node) : null;
}

function useSlack({ tree, taskId }: Target, calendar: WorkingCalendar): number | null {
  const large = tree.taskCount > AT_ONCE_TASKS;
  const [latest, setLatest] = useState<number | null>(null);
  useEffect(() => {
    if (!large) return undefined;
    const timer = setTimeout(() => setLatest(slackNow({ tree, taskId }, calendar)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [large, tree, tree.summary, taskId, calendar]);
  return large ? latest : slackNow({ tree, taskId }, calendar);
}

/** The slack of the task as it is saved. */
export function SlackLine({ target, calendar }: { target: Target; calendar: WorkingCalendar }) {
  const { t } = useLingui();
  const slack = useSlack(target, calendar);
  return (
    <View style={styles.line}>
      {slack === 0 && <Tag tone="due" label={t`Critical`} />}
      {slack !== null && (
        <Text variant="caption" tone="muted" style={styles.words}>
          {slack === 0
            ? t`No slack: a delay moves the project’s end.`
            : plural(slack, {
                one: '# working day of slack before the project’s end moves.',
                other: '# working days of slack before the project’s end moves.',
              })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flexShrink: 1 },
});
