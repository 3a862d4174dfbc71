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

const entering = <Id>(task: Id): Point<Id> => ({ task, leaving: false });

type Hierarchy<Id> = Pick<TaskGraph<Id>, 'parent' | 'children'>;

function pointsAfter<Id>(graph: Hierarchy<Id>, linked: (task: Id) => readonly Id[], { task, leaving }: Point<Id>) {
  const points = (leaving ? linked(task) : graph.children(task)).map(entering);
  const left = leaving ? graph.parent(task) : task;
  if (left !== null) points.push({ task: left, leaving: true });
  return points;
}

/** A depth-first search that pauses after each step. */
function* search<Id>(graph: TaskGraph<Id>, linked: (task: Id) => readonly Id[], origins: readonly Id[]) {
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
    path.push({ point, next: pointsAfter(graph, linked, point) });
    yield;
  }
  return false;
}

const MANY_CHANGES = 10_000;

/**
 * Whether a graph that had no loop has one now. `changed` lists the tasks that got a new parent or predecessor.
 * Either direction gives the answer, so both take turns and the cost is that of the shorter one.
 */
export function hasLoop<Id>(graph: TaskGraph<Id>, changed: readonly Id[]): boolean {
  const searches = [search(graph, (task) => graph.successors(task), changed)];
  // After an import both would cover most of the graph.
  if (changed.length < MANY_CHANGES) searches.push(search(graph, (task) => graph.predecessors(task), changed));
  for (;;) {
    for (const direction of searches) {
      const step = direction.next();
      if (step.done) return step.value;
    }
  }
}

interface Visit<Id> extends Point<Id> {
  open: boolean;
  /** The points still to follow, the next one last. */
  next: Point<Id>[];
}

/**
 * Links that, taken away, leave no loop. Each lies on one, and leads back towards the earlier of `tasks`.
 * The parents, with the links that `mayGo` spares, must have no loop of their own. It takes one pass over the graph.
 */
export function linksClosingLoops<Id>(
  graph: Omit<TaskGraph<Id>, 'predecessors'>,
  tasks: Iterable<Id>,
  mayGo: (from: Id, to: Id) => boolean = () => true,
) {
  const entries = new Map<Id, Visit<Id>>();
  const exits = new Map<Id, Visit<Id>>();
  const successors = (task: Id) => graph.successors(task);
  function visitOf(point: Point<Id>): Visit<Id> {
    const visits = point.leaving ? exits : entries;
    const known = visits.get(point.task);
    if (known) return known;
    const next = pointsAfter(graph, successors, point).reverse();
    const visit = { task: point.task, leaving: point.leaving, open: false, next };
    visits.set(point.task, visit);
    return visit;
  }

  const closing: { from: Id; to: Id }[] = [];
  const path: Visit<Id>[] = [];
  const enter = (visit: Visit<Id>) => path.push(Object.assign(visit, { open: true }));
  const leave = () => void (path.pop()!.open = false);
  const isOnLink = ({ task, leaving, next }: Visit<Id>) =>
    leaving && !next.at(-1)!.leaving && mayGo(task, next.at(-1)!.task);

  for (const task of tasks) {
    enter(visitOf(entering(task)));
    for (let step = path.at(-1); step; step = path.at(-1)) {
      const point = step.next.at(-1);
      const visit = point && visitOf(point);
      if (!visit) leave();
      else if (visit.open) {
        // The loop may close on a step between parent and child, so go back to its last link.
        while (!isOnLink(path.at(-1)!)) leave();
        const last = path.at(-1)!;
        closing.push({ from: last.task, to: last.next.pop()!.task });
      } else if (visit.next.length > 0) enter(visit);
      else step.next.pop();
    }
  }
  return closing;
}
