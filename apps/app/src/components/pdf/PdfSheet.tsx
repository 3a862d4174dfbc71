import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { clampDay, type Day } from '@team-gantt/core/model/day';
import type { Project } from '@team-gantt/core/model/records';
import { layOut, MAX_PAGES, pageCount } from '@team-gantt/core/print/layout';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLoadedTree } from '@/data/loaded-tree';
import { requirePlan } from '@/data/plan';
import { describeProblem } from '@/data/refusals';
import { today } from '@/data/today';
import { useWeekStart } from '@/data/week-start';
import { printer } from '@/platform/print';
import { afterPaint } from '@/ui/after-paint';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { DateField } from '../DateField';
import { useTypedDay } from '../use-typed-day';
import { PaperFields, usualPaper } from './PaperFields';
import { printProject } from './print-project';

/** The whole project, with a little room for arrows and names at both ends. */
function wholeSpan(tree: ProjectTree | undefined): [Day, Day] {
  const { startDate, endDate } = tree?.summary ?? { startDate: today(), endDate: today() };
  const room = Math.ceil((endDate - startDate + 1) / 50);
  return [clampDay(startDate - room), clampDay(endDate + 2 * room)];
}

/** Chooses the paper and the dates of a project's PDF, and makes it. */
export default function PdfSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useLingui();
  const tree = useLoadedTree(project.id);
  const weekStart = useWeekStart();
  const [start, end] = wholeSpan(tree);
  const [from, to] = [useTypedDay(start), useTypedDay(end)];
  const [paper, setPaper] = useState(usualPaper);
  const [critical, setCritical] = useState(false);
  const { run, busy, error } = useAction(() => t`The PDF could not be made. Try again, or choose fewer dates.`);
  useEffect(() => () => printer.tidy(), []);

  const backwards = from.day !== null && to.day !== null && to.day < from.day;
  const range = from.day === null || to.day === null || backwards ? undefined : { firstDay: from.day, lastDay: to.day };
  const layout = tree && range && layOut(tree, { ...paper, ...range });
  const pages = layout && pageCount(layout);

  async function print() {
    if (!tree || !layout || !(await requirePlan('export'))) return;
    await afterPaint();
    await printProject({ project, tree, layout, critical, weekStart });
  }

  function describeTrouble(): string | undefined {
    if (pages === 0) return t`No task falls within these dates.`;
    if (pages === undefined || pages <= MAX_PAGES) return undefined;
    return t`A PDF can have at most ${MAX_PAGES} pages. Choose fewer dates, larger paper or a coarser time scale.`;
  }

  const trouble = error ?? describeTrouble();
  const footer = (
    <>
      {trouble && <Banner inset tone="error" message={trouble} style={styles.trouble} />}
      <Text tone="muted" aria-live="polite" style={styles.count}>
        {pages ? plural(pages, { one: '# page', other: '# pages' }) : ''}
      </Text>
      <Button
        variant="primary"
        label={Platform.OS === 'web' ? t`Print or save as PDF` : t`Share PDF`}
        busy={!tree || busy !== null}
        disabled={!pages || pages > MAX_PAGES}
        onPress={() => run('print', print)}
      />
    </>
  );
  const { name } = project;
  return (
    <Sheet title={t`PDF of “${name}”`} onClose={onClose} footer={footer}>
      <View style={styles.dates}>
        <DateField
          {...from.field}
          label={t({ message: 'From', comment: 'The first date' })}
          pickLabel={t`Choose the first day`}
          range={range}
          style={styles.date}
        />
        <DateField
          {...to.field}
          label={t({ message: 'To', comment: 'The last date' })}
          pickLabel={t`Choose the last day`}
          error={
            to.field.error ??
            (backwards && !to.typing && !from.typing ? describeProblem('endDate', 'end_before_start') : undefined)
          }
          range={range}
          style={styles.date}
        />
      </View>
      <PaperFields value={paper} onChange={setPaper} />
      <ListRow
        title={t`Mark the critical path`}
        trailing={<Switch label={t`Mark the critical path`} value={critical} onChange={setCritical} />}
      />
      <Text variant="caption" tone="muted">
        {t`Events from your calendar are never included.`}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  date: { flexGrow: 1, flexBasis: 156 },
  trouble: { width: '100%' },
  count: { flex: 1 },
});
