import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { directChatId } from '../packages/core/src/chat/operations';
import { button, chooseFiles, field, row } from './support/forms';
import { seed } from './support/seed';
import { test } from './support/team';
import { expect } from './support/test';

const PASSPHRASE = 'correct horse';

const sheetButton = (page, name) => button(page.getByRole('dialog'), name);

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), sheetButton(page, label).click()]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return { name: file.suggestedFilename(), buffer: readFileSync(await file.path()) };
}

async function backUp(page) {
  await row(page, 'Back up').click();
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Repeat the passphrase').fill(PASSPHRASE);
  return download(page, 'Make backup');
}

async function open(page, file, passphrase = PASSPHRASE) {
  await row(page, 'Restore a backup').click();
  await chooseFiles(button(page, 'Choose a file'), { ...file, mimeType: 'application/octet-stream' });
  await field(page, 'Passphrase').fill(passphrase);
  await button(page, 'Open').click();
}

async function restore(page) {
  await button(page, 'Restore').click();
  await expect(page.getByText('1 project restored.')).toBeVisible();
}

async function exportLaunch(page) {
  const tasks = [
    { title: '設計, "第1版"', start: '2027-06-03', end: '2027-06-05', progress: 50 },
    { title: '=1+1', start: '2027-06-07', after: ['設計, "第1版"'] },
    { title: 'Ship', start: '2027-06-08' },
  ];
  await seed(page, { projects: [{ name: 'Launch: 1/2', tasks }] });
  await page.goto('/my-page');
  await row(page, 'Export').click();
  return download(page, 'Export');
}

test('10: three tasks are exported as a header and three rows', async ({ page }) => {
  const csv = await exportLaunch(page);
  expect(csv.name).toMatch(/^Launch_ 1_2 [\d-]{10}\.csv$/);
  expect(csv.buffer.toString().split('\r\n')).toEqual([
    '\uFEFFtitle,start,end,progress,assignee',
    '"設計, ""第1版""",2027-06-03,2027-06-05,50,',
    "'=1+1,2027-06-07,2027-06-07,0,",
    'Ship,2027-06-08,2027-06-08,0,',
    '',
  ]);
});

test('a plan is backed up, and restored after a reset @desktop', async ({ page }) => {
  const csv = await exportLaunch(page);
  const backup = await backUp(page);

  await row(page, 'Reset app').click();
  await button(page, 'Erase and reset').click();
  await button(page, 'Skip').click();
  await page.goto('/my-page');
  await row(page, 'Restore a backup').click();
  await button(page, 'Unlock Pro monthly').click();
  await sheetButton(page, 'Close').click();

  await open(page, backup, 'wrong horse');
  await expect(page.getByRole('alert')).toContainText('Could not decrypt backup');
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Passphrase').press('Enter');
  await expect(page.getByText('3 tasks, 1 link')).toBeVisible();
  await restore(page);
  await page.reload();
  await row(page, 'Export').click();
  expect((await download(page, 'Export')).buffer).toEqual(csv.buffer);
});

test('comments, chats and files are exported, and return as copies that others cannot see @desktop', async ({
  team,
  request,
}) => {
  const { people, projectId, taskId } = await team({ Ada: 'pro', Ben: 'pro' });
  const [ada, ben] = people;
  const bytes = randomBytes(300_000);
  const file = { id: randomUUID(), name: 'quote.pdf', mime: 'application/pdf', bytes: bytes.length };
  const fileAt = (person, project, id, data = undefined) =>
    request.fetch(`/attachments/${project}/${id}`, { method: data ? 'PUT' : 'GET', headers: person.headers, data });
  const chatsOf = async (person, operations = []) =>
    (await person.call('POST', '/conversations/sync', { known: {}, operations })).updates;
  const conversationId = directChatId(projectId, [ada.id, ben.id]);
  const act = (name, args) => ({ id: randomUUID(), conversationId, name, args });

  const commentPath = `~/comments/${randomUUID()}`;
  await ben.call('PUT', commentPath, { taskId, body: 'Slate or tile?' });
  await expect(await fileAt(ben, projectId, file.id, bytes)).toBeOK();
  // More than a device holds, so the first has to be fetched.
  const sends = Array.from({ length: 130 }, (_, n) =>
    act('send', { id: randomUUID(), body: `Message ${n}`, attachments: n === 0 ? [file] : [] }),
  );
  await chatsOf(ben, [act('create', { projectId, kind: 'direct', name: '', memberIds: [ada.id] }), ...sends]);

  const { page } = ada;
  await page.goto('/my-page');
  await row(page, 'Export').click();
  await page.getByRole('radio', { name: /^Conversations/ }).click();
  const zip = unzipSync((await download(page, 'Export')).buffer);
  expect(Object.keys(zip)).toEqual(['Task comments/Transcript.txt', 'ben/Files/quote.pdf', 'ben/Transcript.txt']);
  expect(Buffer.from(zip['ben/Transcript.txt']).toString()).toMatch(
    /Message 0\s+Attached: Files\/quote.pdf.*Message 129/s,
  );
  expect(bytes.equals(zip['ben/Files/quote.pdf'])).toBe(true);
  const backup = await backUp(page);

  await ben.call('DELETE', commentPath);
  await chatsOf(ben, [act('remove', { id: sends[0].args.id })]);
  await open(page, backup);
  await expect(page.getByText('Missing: 1 comment, 1 message, 1 file')).toBeVisible();
  await restore(page);
  const copyOf = async (person) => (await chatsOf(person)).find(({ conversation }) => conversation.kind === 'group');
  await expect
    .poll(async () => (await copyOf(ada))?.messages)
    .toMatchObject([{ senderId: ada.id, body: 'Message 0', copiedFrom: { name: 'ben' } }]);
  const copyId = (await copyOf(ada)).messages[0].attachments[0].id;
  await expect.poll(async () => bytes.equals(await (await fileAt(ada, projectId, copyId)).body())).toBe(true);
  expect([await copyOf(ben), (await fileAt(ben, projectId, copyId)).ok()]).toEqual([undefined, false]);
  await open(page, backup);
  await expect(page.getByText('Nothing is missing')).toBeVisible();

  // The project's id is Ada's, so Ben is offered a project of his own.
  await ben.page.goto('/my-page');
  await open(ben.page, backup);
  await expect(ben.page.getByText('1 task, 1 comment, 130 messages, 1 file')).toBeVisible();
  await ben.page.getByRole('switch', { name: 'House' }).click();
  await restore(ben.page);
  await expect.poll(async () => (await copyOf(ben))?.conversation.last?.n).toBe(130);
  expect((await copyOf(ben)).conversation.projectId).not.toBe(projectId);
  expect((await ada.call('GET', '/projects')).projects).toHaveLength(1);
});
