import { expect, test } from 'vitest';
import { ProjectCache } from './project-cache';

test('the least recently used projects go first, and one larger than the whole cache stays while in use', async () => {
  const cache = new ProjectCache(10);
  const visit = (id, rowCount) =>
    cache.use(id, async (copy, keep) => {
      keep({ rowCount });
      return copy !== undefined;
    });
  const visits = ['a4', 'b4', 'a4', 'c4', 'a4', 'b4', 'd99', 'd99', 'b4'];
  const hits = [];
  for (const each of visits) if (await visit(each[0], Number(each.slice(1)))) hits.push(each);
  expect(hits).toEqual(['a4', 'a4', 'd99']);
});
