import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { scratchFolder } from '../../lib/files.js';
import { until } from '../../testing/waiting';
import { Skipped, type Case } from '../scene';

/** Postgres's code, as it is logged. */
const DISK_FULL = '"53100"';

const succeeds = (program: string, ...args: string[]) => spawnSync(program, args).status === 0;

/** The embedded server on a small file system of its own. */
export const fullDisk: Case = async (scene) => {
  const disk = scratchFolder();
  if (!succeeds('mount', '-t', 'tmpfs', '-o', 'size=128m', 'tmpfs', disk))
    throw new Skipped('It mounts a tmpfs, which needs Linux and root.');
  scene.atEnd(() => succeeds('umount', disk));
  const node = await scene.node({ DATA_DIR: join(disk, 'data') }).start();
  const crew = await scene.crew([node]);
  const [filler, id, bytes] = [join(disk, 'filler'), randomUUID(), randomBytes(5_000_000)];
  const file = (body?: typeof bytes) => crew.people[0].file(crew.projectId, id, body);
  function leaveFree(room: number) {
    const { bavail, bsize } = statfsSync(disk);
    // The server may have taken some of it meanwhile.
    try {
      writeFileSync(filler, Buffer.alloc(bavail * bsize - room), { flag: 'a' });
    } catch (error) {
      assert.equal((error as NodeJS.ErrnoException).code, 'ENOSPC');
    }
  }

  leaveFree(2_000_000);
  assert.equal((await file(bytes)).status, 507);
  await crew.progress();

  leaveFree(0);
  crew.write({ everyMs: 10 });
  await until('the database had run out of room', () => !node.origin || node.output.includes(DISK_FULL));
  await sleep(3000);
  const outcome = node.origin ? 'refused writes and went on' : 'stopped';

  rmSync(filler);
  crew.write();
  if (!node.origin) await node.start();
  crew.nudge();
  await crew.progress(crew.unsent + 10);
  assert.equal((await file(bytes)).status, 200);
  assert(bytes.equals(await (await file()).bytes()), 'The file has changed');
  await crew.settle();
  await node.stop();
  await node.start();
  return `${await crew.verify()}; the server ${outcome}`;
};
