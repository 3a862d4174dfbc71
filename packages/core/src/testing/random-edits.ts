import fc from 'fast-check';
import { LINK_TYPES } from '../model/schemas';
import { duplicateTasks } from '../rules/duplicate';
import { fieldsAt, projectKeyAt, shifted } from '../rules/placement';
import { shiftFollowing } from '../rules/shift';
import { WorkingCalendar } from '../rules/working-days';
import { flatten } from '../state/nodes';
import { nextId } from './projects';

const KINDS = [
  'add',
  'add',
  'add',
  'addMany',
  'move',
  'place',
  'place',
  'link',
  'link',
  'unlink',
  'remove',
  'progress',
  'milestone',
  'retype',
  'week',
  'shift',
  'duplicate',
  'archive',
  'comment',
  'uncomment',
  'collapse',
  'project',
];

/** Each step is a kind of edit and numbers that choose what it applies to. */
export const editSteps = (maxLength: number) =>
  fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.nat(999), fc.nat(999), fc.nat(999)), {
    minLength: 5,
    maxLength,
    size: 'max',
  });

/** Runs the step on the replica as it is now. Many are refused, which is part of the test. */
export function runStep(replica, [kind, a, b, c]) {
  const { state } = replica;
  const projects = state.projects();
  if (projects.length === 0 || (kind === 'project' && projects.length < 3)) {
    const args = {
      id: nextId(),
      name: `P${a}`,
      color: 'blue',
      holidayRegion: null,
      sortIndex: projectKeyAt(state, a % (projects.length + 1)),
    };
    return replica.mutate('createProject', args);
  }
  const projectId = projects[c % projects.length].id;
  const tree = state.tree(projectId);
  if (!tree) return null;
  const nodes = flatten(tree.roots);
  const [one, other] = [nodes[a % nodes.length], nodes[b % nodes.length]];
  const place = !other
    ? { parent: null, after: null }
    : b % 3 === 0
      ? { parent: other, after: null }
      : { parent: other.parent, after: other };
  const edit = (edits) => replica.mutate('editTasks', { projectId, ...edits });
  const task = () => ({
    id: nextId(),
    title: `T${a}`,
    startDate: 20_000 + (a % 40),
    endDate: 20_000 + (a % 40) + (b % 9),
    ...fieldsAt(tree, place),
  });

  if (kind === 'addMany') return edit({ add: Array.from({ length: 1 + (a % 70) }, task) });
  if (kind === 'add' || !one) return edit({ add: [task()] });
  if (kind === 'move') return edit({ update: shifted(one, (b % 21) - 10) });
  if (kind === 'place') return edit({ update: [{ id: one.task.id, fields: fieldsAt(tree, place) }] });
  if (kind === 'link') return edit({ addLinks: [{ id: nextId(), fromTaskId: one.task.id, toTaskId: other.task.id }] });
  if (kind === 'unlink')
    return edit({ removeLinks: [...tree.edges()].slice(a % 3, (a % 3) + 1).map((edge) => edge.link.id) });
  if (kind === 'remove') return edit({ remove: [one.task.id, other.task.id].slice(0, 1 + (c % 2)) });
  if (kind === 'progress') return edit({ update: [{ id: one.task.id, fields: { progress: b % 101 } }] });
  if (kind === 'milestone') return edit({ update: [{ id: one.task.id, fields: { milestone: !one.task.milestone } }] });
  if (kind === 'retype') {
    const fields = { type: LINK_TYPES[b % 4], lag: (b % 5) - 2 };
    return edit({
      updateLinks: [...tree.edges()].slice(a % 3, (a % 3) + 1).map(({ link }) => ({ id: link.id, fields })),
    });
  }
  if (kind === 'shift') return edit({ update: shiftFollowing(tree, tree.roots, new WorkingCalendar()) });
  if (kind === 'duplicate') {
    const { add, addLinks } = duplicateTasks(tree, [one], (title) => title, nextId);
    return edit({ add, addLinks });
  }
  if (kind === 'archive') return replica.mutate('updateProject', { id: projectId, fields: { archived: a % 2 === 0 } });
  if (kind === 'week')
    return replica.mutate('updateProject', { id: projectId, fields: { workDays: [31, 63, 127][a % 3] } });
  if (kind === 'comment' || kind === 'uncomment') {
    const [first] = nodes.flatMap((node) => tree.comments.of(node.task.id));
    return kind === 'uncomment' && first
      ? replica.mutate('removeComment', { projectId, id: first.id })
      : replica.mutate('addComment', { projectId, id: nextId(), taskId: one.task.id, body: `C${b}`, attachments: [] });
  }
  const id = kind === 'project' ? projectId : (one.parent ?? one).task.id;
  return replica.mutate('arrange', { id, fields: { collapsed: !state.isCollapsed(id) } });
}

/** What a user would see of the loaded plans, without the times of writing. */
export const visible = (state) =>
  state.projects().map(({ id, name, workDays, archived }) => ({
    id,
    name,
    workDays,
    archived,
    summary: state.tree(id).summary,
    tasks: flatten(state.tree(id).roots).map(({ task: { updatedAt: _, ...fields }, summary }) => ({
      ...fields,
      shown: [summary.startDate, summary.endDate, summary.progress],
    })),
    links: [...state.tree(id).edges()]
      .map(({ link }) => `${link.id} ${link.fromTaskId} ${link.toTaskId} ${link.type} ${link.lag}`)
      .sort(),
  }));

/** The comments on live tasks. They are apart from `visible` because undo passes over them. */
export const visibleComments = (state) =>
  state
    .projects()
    .flatMap(({ id }) =>
      flatten(state.tree(id).roots).flatMap(({ task }) =>
        state
          .comments(id, task.id)
          .map(({ id: commentId, taskId, authorId, body }) => [commentId, taskId, authorId, body]),
      ),
    );
