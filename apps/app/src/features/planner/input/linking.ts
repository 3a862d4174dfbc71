import { t } from '@lingui/core/macro';
import type { LinkType } from '@team-gantt/core/model/schemas';
import { notify } from '@/data/notices';
import type { Chart } from '../chart';
import { linkTasks } from '../edits';
import { idOf, type Row, type TaskRow } from '../scene/scene';

/** Makes `to` depend on `from`, if it is another task. */
export function linkRows(from: Row | undefined, to: Row | null | undefined, type: LinkType = 'FS'): void {
  if (from?.kind !== 'task' || to?.kind !== 'task' || from.node === to.node) return;
  if (from.section.id === to.section.id) linkTasks(from, to, type);
  else notify({ text: t`Only tasks of the same project can be linked.` });
}

export function stopLinking(chart: Chart): void {
  chart.set({ linkingFrom: null });
  notify(null);
}

/** Linking without dragging: the next task to be chosen depends on this one. */
export function startLinking(chart: Chart, from: TaskRow): void {
  const { title } = from.node.task;
  chart.set({ linkingFrom: idOf(from) });
  notify({
    text: t`Choose the task that follows “${title}”.`,
    action: { label: t`Cancel`, run: () => stopLinking(chart) },
  });
}

export function finishLinking(chart: Chart): void {
  const from = chart.scene.find(chart.state.linkingFrom);
  stopLinking(chart);
  linkRows(from, chart.selectedRow);
}
