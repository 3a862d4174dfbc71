import type { TaskNode } from '@team-gantt/core/state/nodes';
import { formatDay } from '@/i18n/dates';
import { matcher, type Option } from '@/ui/options';

/** The matching tasks in the chart's order, found only as they are asked for. `enter` can leave out a whole branch. */
export function* searchTasks(
  roots: readonly TaskNode[],
  query: string,
  { offer = () => true, enter = () => true }: Partial<Record<'offer' | 'enter', (id: string) => boolean>>,
): Generator<Option<string>> {
  const matches = matcher(query);
  const path = [{ siblings: roots, next: 0 }];
  for (let level = path.at(-1); level; level = path.at(-1)) {
    const node = level.siblings[level.next++];
    if (!node) path.pop();
    else if (enter(node.task.id)) {
      const { id, title } = node.task;
      if (offer(id) && matches(title))
        yield { value: id, label: title, detail: formatDay(node.summary.startDate, 'short') };
      if (node.children.length > 0) path.push({ siblings: node.children, next: 0 });
    }
  }
}
