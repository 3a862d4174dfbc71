import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { findSeaweed, SEAWEED_ADVICE, startSeaweed } from '../../lib/seaweed.js';
import { Person } from '../../testing/person';
import { secondsOf } from '../../testing/timing';
import { until } from '../../testing/waiting';
import { PUBLIC, Skipped, type Case } from '../scene';

export const s3Down: Case = async (scene) => {
  const program = findSeaweed();
  if (!program) throw new Skipped(SEAWEED_ADVICE);
  const s3 = await startSeaweed(program);
  scene.atEnd(() => s3.stop());
  const crew = await scene.crew((await scene.twoNodes(s3.env)).nodes);
  const [before, during, bytes] = [randomUUID(), randomUUID(), randomBytes(300_000)];
  const file = (id: string, body?: typeof bytes) => crew.people[0].file(crew.projectId, id, body);
  assert.equal((await file(before, bytes)).status, 200);

  await s3.crash();
  const took = await secondsOf(async () => assert.equal((await file(during, bytes)).status, 503));
  assert.equal((await file(before)).status, 503);
  await crew.progress(50);

  await s3.start();
  assert.equal((await file(during, bytes)).status, 200);
  for (const id of [before, during]) assert(bytes.equals(await (await file(id)).bytes()), 'A file has changed');
  return `${await crew.verify()}; an upload was refused in ${took}`;
};

export const smtpDown: Case = async (scene) => {
  const inbox: string[] = [];
  let state: 'up' | 'refusing' | 'silent' = 'up';
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => state !== 'silent' && done(state === 'up' ? null : new Error('Down')),
    onData: (stream, _session, done) => void text(stream).then((mail) => inbox.push(mail) && done()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  scene.atEnd(() => smtp.close());
  const readCode = (email: string) =>
    until(
      'a code had arrived',
      () => /code is (\d{8})/.exec(inbox.filter((mail) => mail.includes(`To: ${email}`)).join())?.[1],
    );
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const node = await scene.node({ ...PUBLIC, SMTP_URL }).start();
  const crew = await scene.crew([node], readCode);

  const [newcomer, path, times] = [new Person([node]), `/projects/${crew.projectId}`, [] as string[]];
  for (state of ['refusing', 'silent'] as const) {
    times.push(
      await secondsOf(() => assert.rejects(newcomer.signIn(readCode), { status: 503, code: 'mail_unavailable' })),
    );
    await crew.progress();
  }
  // An invite waits in the inbox whether or not its mail goes out.
  await crew.people[0].post(`${path}/invites`, { email: newcomer.email });
  state = 'up';
  await (await newcomer.signIn(readCode)).post(`${path}/accept`);
  await crew.addDevice(newcomer);
  return `${await crew.verify()}; a sign-in was refused in ${times.join(', or if the mail server hung in ')}`;
};
