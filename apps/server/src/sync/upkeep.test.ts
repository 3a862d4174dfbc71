import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { expect, test } from 'vitest';
import { say, startChat, chat } from '../testing/chats';
import { onEachDriver } from '../testing/each-driver';
import { newTask, syncClient } from '../testing/sync-client';
import { dropOldResults, RESULT_DAYS } from './upkeep';

onEachDriver({}, (server) => {
  test('old results go, a very late repeat does not run again, and an edit that was never sent still does', async () => {
    const { team } = syncClient(server);
    const task = newTask();
    const { owner, member, plan } = await team([task]);
    const chatId = await startChat(plan.id, owner, member);
    const wait = (days) => (server.clock.offset += days * MS_PER_DAY);
    const kept = async (id) =>
      (await server.db.selectFrom('operations').select('id').where('stream_id', '=', id).execute()).length;

    const removal = plan.edit({ remove: [task.id] });
    await plan.push(owner, [removal]);
    wait(1);
    await plan.push(owner, [syncClient(server).operation('revert', { of: removal.id })]);
    await chat(owner, chatId, [say('Hello')]);
    wait(2);
    const offline = plan.set(task.id, { title: 'Written offline' });

    wait(RESULT_DAYS + 10);
    await plan.push(owner, [plan.set(task.id, { progress: 50 })]);
    await dropOldResults(server.services);
    expect([await kept(plan.id), await kept(chatId)]).toEqual([2, 2]);
    expect(await plan.codes(owner, [removal, offline])).toEqual(['too_old', null]);
    expect(await plan.task(owner, task.id)).toMatchObject({ title: 'Written offline', deletedAt: null });
  });
});
