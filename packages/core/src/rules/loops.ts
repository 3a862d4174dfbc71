/**
 * A task is two points in time, its start and its end. A link puts one task's end before another's start; a parent
 * starts before its children and ends after them. A loop is a cycle among those points, so a link between a task and
 * its own ancestor is one too, and so is a task under its own descendant.
 */
export interface TaskGraph<Id> {
  parent(task: Id): Id | null;
  children(task: Id): readonly Id[];
  successors(task: Id): readonly Id[];
  predecessors(task: Id): readonly Id[];
}

/** `leaving` is the end of the task when searching forwards, and its start when searching backwards. */
interface Point<Id> {
  task: Id;
  leaving: boolean;
}

/** A depth-first search that pauses after each step. */
function* search<Id>(graph: TaskGraph<Id>, linked: (task: Id) => readonly Id[], origins: readonly Id[]) {
  const entering = (task: Id): Point<Id> => ({ task, leaving: false });
  const pointsAfter = ({ task, leaving }: Point<Id>): Point<Id>[] => {
    const points = (leaving ? linked(task) : graph.children(task)).map(entering);
    const left = leaving ? graph.parent(task) : task;
    if (left !== null) points.push({ task: left, leaving: true });
    return points;
  };
  const entries = new Map<Id, 'open' | 'closed'>();
  const exits = new Map<Id, 'open' | 'closed'>();
  const marksOf = (point: Point<Id>) => (point.leaving ? exits : entries);
  const path: { point: Point<Id> | null; next: Point<Id>[] }[] = [{ point: null, next: origins.map(entering) }];

  for (let step = path.at(-1); step; step = path.at(-1)) {
    const point = step.next.pop();
    if (!point) {
      if (step.point) marksOf(step.point).set(step.point.task, 'closed');
      path.pop();
      continue;
    }
    const mark = marksOf(point).get(point.task);
    if (mark === 'open') return true;
    if (mark === 'closed') continue;
    marksOf(point).set(point.task, 'open');
    path.push({ point, next: pointsAfter(point) });
    yield;
  }
  return false;
}

/**
 * Whether a graph that had no loop has one now. `changed` lists the tasks that got a new parent or predecessor.
 * Either direction gives the answer, so both take turns and the cost is that of the shorter one.
 */
export function hasLoop<Id>(graph: TaskGraph<Id>, changed: readonly Id[]): boolean {
  const searches = [
    search(graph, (task) => graph.successors(task), changed),
    search(graph, (task) => graph.predecessors(task), changed),
  ];
  for (;;) {
    for (const direction of searches) {
      const step = direction.next();
      if (step.done) return step.value;
    }
  }
}
