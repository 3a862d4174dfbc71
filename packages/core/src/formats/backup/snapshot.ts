/** From the rows that a device holds to those of a backup. */
import type { ShownMessage } from '../../chat/shown';
import type { Project } from '../../model/records';
import { flatten } from '../../state/nodes';
import type { ProjectTree } from '../../state/project-tree';
import { HEADS, ROWS, type SavedChat, type SavedPlan, type SavedPost } from './contents';

/** Keeps the fields that the schema names. */
function picker<Shape extends object>({ shape }: { shape: Shape }) {
  const names = Object.keys(shape);
  return <Row extends object>(row: Row) => {
    const picked: Record<string, unknown> = {};
    for (const name of names as (keyof Row & string)[]) if (row[name] !== undefined) picked[name] = row[name];
    return picked as Pick<Row, keyof Shape & keyof Row>;
  };
}

const namesOf = ({ members }: Project): Record<string, string> =>
  Object.fromEntries(members.flatMap(({ userId, name }) => (userId && name ? [[userId, name]] : [])));

export const savedMessage = (message: ShownMessage): SavedPost =>
  picker(ROWS.messages)({ ...message, authorId: message.senderId });

/** The live rows alone. */
export function snapshotOf(project: Project, tree: ProjectTree, chats: readonly SavedChat[] = []): SavedPlan {
  const tasks = flatten(tree.roots).map(({ task }) => task);
  return {
    id: project.id,
    ownerId: project.ownerId,
    fields: picker(HEADS.project.shape.fields)(project),
    names: namesOf(project),
    tasks: tasks.map(picker(ROWS.tasks)),
    links: [...tree.edges()].map(({ link }) => link).map(picker(ROWS.links)),
    comments: tasks.flatMap(({ id }) => tree.comments.of(id)).map(picker(ROWS.comments)),
    chats: chats.map(({ id, kind, name, memberIds, messages }) => ({ id, kind, name, memberIds, messages })),
  };
}
