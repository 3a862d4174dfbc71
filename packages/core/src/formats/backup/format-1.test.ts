import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { flatten } from '../../state/nodes';
import { opened, restoreInto } from '../../testing/backups';
import { day, openReplica } from '../../testing/projects';

// Never write this file anew: people keep backups for years.
const FILE = readFileSync(new URL('../../testing/backup-format-1.tgbackup', import.meta.url));

test('a backup of format 1 opens and restores', async () => {
  const backup = await opened(FILE, 'Straße über 設計');
  const replica = await openReplica();
  const { files } = restoreInto(replica, backup, 'ann@example.com');

  const [project] = replica.state.projects();
  const tree = replica.state.tree(project.id);
  const [build, walls, roof] = flatten(tree.roots).map(({ task }) => task);
  expect(project).toMatchObject({ name: 'Haus 設計', holidayRegion: 'GB-SCT', workDays: 63, archived: true });
  expect(build).toMatchObject({ title: 'Build', startDate: day('2027-06-03'), endDate: day('2027-06-05') });
  expect(walls).toMatchObject({
    parentId: build.id,
    assigneeId: replica.userId,
    progress: 40,
    description: 'Brick\nand lime',
  });
  expect(roof).toMatchObject({ parentId: build.id, assigneeId: null, milestone: true });
  expect([...tree.edges()]).toMatchObject([{ link: { fromTaskId: walls.id, toTaskId: roof.id, type: 'SS', lag: -2 } }]);
  expect(tree.comments.of(walls.id)).toMatchObject([
    { body: 'Sizes' },
    { body: 'Thanks', copiedFrom: { name: 'Bob' } },
  ]);

  const [{ id, chats }] = backup.plans;
  expect(chats).toMatchObject([{ kind: 'direct', messages: [{ body: 'My quote' }] }]);
  const textOf = async (fileId) => Buffer.from(await backup.readFile(id, fileId)).toString();
  expect([await textOf(files[0].savedId), await textOf(chats[0].messages[0].attachments[0].id)]).toEqual([
    'sizes',
    'quote',
  ]);
});
