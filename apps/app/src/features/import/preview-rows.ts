import { placedDates } from '@team-gantt/core/formats/plan/import-args';
import type { Plan, PlanTask } from '@team-gantt/core/formats/plan/plan';
import type { Day } from '@team-gantt/core/model/day';
import { eachInSteps, type Steps } from '@team-gantt/core/model/steps';
import { Rollup, type Summary } from '@team-gantt/core/rules/rollup';

export interface PreviewRow {
  index: number;
  task: PlanTask;
  depth: number;
  isParent: boolean;
  /** What its bar will show. */
  summary: Summary;
}

export interface Preview {
  rows: PreviewRow[];
  subtasks: number;
  links: number;
  milestones: number;
  notes: number;
}

/** The timeline's first rows after the import: subtasks under their parents, which span them. */
export function* previewOf(plan: Plan, today: Day, limit: number): Steps<Preview> {
  const dates = placedDates(plan, today);
  const children = new Map<number | null, number[]>();
  const counts = { subtasks: 0, links: 0, milestones: 0, notes: 0 };
  yield* eachInSteps(plan.tasks, ({ parent, links, milestone, notes }, index) => {
    counts.subtasks += Number(parent !== null);
    counts.links += links.length;
    counts.milestones += Number(milestone);
    counts.notes += Number(notes !== '');
    if (!children.get(parent)?.push(index)) children.set(parent, [index]);
  });

  function summaryOf(index: number): Summary {
    const parts = (children.get(index) ?? []).map((child) => ({ summary: summaryOf(child) }));
    const rollup = new Rollup();
    for (const { summary } of parts) rollup.add(summary);
    return rollup.summarize(parts) ?? { ...dates[index]!, progress: plan.tasks[index]!.progress };
  }

  const rows: PreviewRow[] = [];
  function addBelow(parent: number | null, depth: number): void {
    for (const index of children.get(parent) ?? []) {
      if (rows.length === limit) return;
      rows.push({ index, task: plan.tasks[index]!, depth, isParent: children.has(index), summary: summaryOf(index) });
      addBelow(index, depth + 1);
    }
  }
  addBelow(null, 0);
  return { rows, ...counts };
}
