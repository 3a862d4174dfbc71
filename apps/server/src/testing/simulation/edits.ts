import { LINK_TYPES } from '@team-gantt/core/model/schemas';
import type { Outcome, ArgsOf, MutationName } from '@team-gantt/core/mutations/run';
import { fieldsAt, projectKeyAt, shifted } from '@team-gantt/core/rules/placement';
import { flatten, type TaskNode } from '@team-gantt/core/state/nodes';
import type { Random } from './random';
import type { Tab } from './tab';

export const newTask = (random: Random) => {
  const startDate = 20_000 + random.below(20);
  return { id: random.id(), title: 'New', startDate, endDate: startDate + random.below(5), sortIndex: 'a0' };
};

/** Does something that a user could do with what the tab shows. The replica may refuse it. */
export function editAtRandom({ replica, history }: Tab, userIds: string[], random: Random): Outcome | null {
  function mutate<Name extends MutationName>(name: Name, args: ArgsOf<Name>) {
    const made = replica.mutate(name, args);
    if (!made.refusal) history.record(made);
    return made;
  }
  const { state } = replica;
  if (state.projects().length === 0 || random.chance(0.01)) {
    if (random.chance(0.5)) return history.step('undo');
    const sortIndex = projectKeyAt(state);
    return mutate('createProject', { id: random.id(), name: 'Own', color: 'green', holidayRegion: null, sortIndex });
  }
  const project = random.pick(state.projects());
  const tree = state.tree(project.id);
  if (!tree) return null;
  const nodes = flatten(tree.roots);
  const edit = (edits: Omit<ArgsOf<'editTasks'>, 'projectId'>) =>
    mutate('editTasks', { projectId: project.id, ...edits });
  if (nodes.length === 0) return edit({ add: [newTask(random), newTask(random)] });

  const [one, other]: [TaskNode, TaskNode] = [random.pick(nodes), random.pick(nodes)];
  const { id, startDate, endDate } = one.task;
  const set = (fields: object) => edit({ update: [{ id, fields }] });
  const place = () =>
    fieldsAt(tree, random.chance(0.5) ? { parent: other, after: null } : { parent: other.parent, after: other });
  const setProject = (fields: object) => mutate('updateProject', { id: project.id, fields });
  const choices: [weight: number, run: () => Outcome | null][] = [
    [4, () => edit({ add: [{ ...newTask(random), ...place() }] })],
    [5, () => set({ title: `Title ${random.below(5)}` })],
    [2, () => set({ progress: random.below(101) })],
    [2, () => set({ startDate: endDate, endDate })],
    [2, () => set({ startDate, endDate: startDate })],
    [2, () => edit({ update: shifted(one, random.below(21) - 10) })],
    [5, () => set(place())],
    [3, () => set({ assigneeId: random.pick([null, ...userIds]) })],
    [9, () => edit({ addLinks: [{ id: random.id(), fromTaskId: id, toTaskId: other.task.id }] })],
    [2, () => edit({ removeLinks: one.edges.map(({ link }) => link.id) })],
    [2, () => set({ milestone: random.chance(0.5) })],
    [
      3,
      () =>
        edit({
          updateLinks: one.edges.map(({ link }) => ({
            id: link.id,
            fields: { type: random.pick([...LINK_TYPES]), lag: random.below(3) },
          })),
        }),
    ],
    [
      5,
      () => mutate('addComment', { projectId: project.id, id: random.id(), taskId: id, body: 'Said', attachments: [] }),
    ],
    [2, () => mutate('removeComment', { projectId: project.id, id: tree.comments.of(id)[0]?.id ?? id })],
    [1, () => setProject({ workDays: random.pick([31, 63]) })],
    [3, () => edit({ remove: [id] })],
    [6, () => history.step('undo')],
    [3, () => history.step('redo')],
    [2, () => mutate('arrange', { id: project.id, fields: { collapsed: !state.isCollapsed(project.id) } })],
    [1, () => setProject({ name: `Name ${random.below(5)}` })],
    [1, () => setProject({ membersCanEdit: !project.membersCanEdit })],
    [1, () => (random.chance(0.4) ? mutate('deleteProject', { id: project.id }) : null)],
  ];
  return random.pick(choices.flatMap(([weight, run]) => Array<typeof run>(weight).fill(run)))();
}
