import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { findSeaweed, startSeaweed } from '../../../../scripts/lib/seaweed.js';
import { unlock } from '../billing/entitlements';
import { runCommand } from '../cli/main';
import { readSettings } from '../settings';
import { createPostgresDatabase, DRIVERS } from '../testing/databases';
import { outcomeOf } from '../testing/each-driver';
import { attach, putFile } from '../testing/files';
import { must, newTeam } from '../testing/teams';
import { startTestServer } from '../testing/test-server';
import { checkBucket, s3Storage } from './s3-storage';

const program = findSeaweed();

describe.runIf(program && DRIVERS.includes('postgres'))('two nodes on Postgres and S3', () => {
  let seaweed, database, env, one, two, ada, team, taskId;
  beforeAll(async () => {
    [seaweed, database] = await Promise.all([startSeaweed(program), createPostgresDatabase()]);
    env = { ...seaweed.env, DATABASE_URL: database.url };
    [one, two] = await Promise.all([startTestServer({ env }), startTestServer({ env })]);
    await one.request('POST', '/auth/code', { email: 'ada@example.com' });
    const verified = await two.request('POST', '/auth/verify', {
      email: 'ada@example.com',
      code: one.codeFor('ada@example.com'),
    });
    const { token, user } = verified.json();
    ada = { ...user, token, request: one.requestWith(token) };
    await unlock(one.db, ada.id, 'pro');
    team = await newTeam(ada);
    taskId = await team.addTask('Tiles');
  }, 180_000);
  afterAll(async () => {
    await Promise.all([one.close(), two.close(), seaweed.stop()]);
    await database.drop();
  });

  test.each([0, 10, 20 * 1024 * 1024])('a file of %i bytes goes to one node and comes from the other', async (size) => {
    const bytes = randomBytes(size);
    const url = await attach(one, ada, team.id, taskId, bytes);
    expect((await two.requestWith(ada.token)('GET', url)).rawPayload.equals(bytes)).toBe(true);
    expect(outcomeOf(await putFile(two, ada, url, randomBytes(5)))).toBe('409 exists');
    expect((await ada.request('GET', url)).rawPayload.equals(bytes)).toBe(true);
    expect(existsSync(one.services.settings.dataDir)).toBe(false);
  });

  test('a file shows only once committed, and what is removed or left staged goes', async () => {
    const storage = s3Storage(one.services.settings.s3);
    const key = { projectId: randomUUID(), id: randomUUID() };
    const staged = await storage.stage(key, Readable.from(Buffer.from('plan')));
    await storage.dropStaged(Date.now() - 60_000);
    expect(await storage.read(key)).toBeNull();
    await staged.commit();
    await storage.dropStaged(Date.now() + 60_000);
    expect(String(await (await storage.read(key)).toArray())).toBe('plan');
    await storage.remove([key, { ...key, id: randomUUID() }]);
    expect(await storage.read(key)).toBeNull();
    await expect(staged.commit()).rejects.toThrow('cannot be used');
  });

  test('a backup takes the files from the bucket, and a restore puts them there', async () => {
    const url = await attach(two, ada, team.id, taskId, Buffer.from('kept'));
    const path = join(tmpdir(), `team-gantt-${randomUUID()}`);
    const fresh = await createPostgresDatabase();
    onTestFinished(() => fresh.drop().then(() => rmSync(path)));
    await runCommand(['backup', path], env);
    await s3Storage(one.services.settings.s3).remove([{ projectId: team.id, id: url.split('/').at(-1) }]);
    expect(outcomeOf(await ada.request('GET', url))).toBe('404 not_found');
    await runCommand(['restore', path], { ...env, DATABASE_URL: fresh.url });
    expect((await ada.request('GET', url)).body).toBe('kept');
  });

  test.each([
    [() => ({ S3_SECRET_ACCESS_KEY: 'wrong' }), 'SignatureDoesNotMatch'],
    [() => ({ S3_URL: `${env.S3_URL}-missing` }), 'NoSuchBucket'],
    [() => ({ S3_URL: new URL(env.S3_URL).origin }), 'not the address of a bucket'],
  ])('a wrong setting is named (%#)', async (wrong, cause) => {
    await expect(checkBucket(readSettings({ ...env, ...wrong() }).s3)).rejects.toThrow(cause);
  });

  test('while the bucket is down, files are refused for now and plans go on', async () => {
    const url = await attach(one, ada, team.id, taskId, Buffer.from('plan'));
    await seaweed.crash();
    expect(outcomeOf(await ada.request('GET', url))).toBe('503 storage_unavailable');
    const upload = await putFile(two, ada, `/attachments/${team.id}/${randomUUID()}`, Buffer.from('more'));
    expect(outcomeOf(upload)).toBe('503 storage_unavailable');
    expect(await must(ada, 'PUT', team.path, { name: 'Bath' })).toMatchObject({ name: 'Bath' });
  });
});
