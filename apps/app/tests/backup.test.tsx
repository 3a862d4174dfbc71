import { filesIn } from './support/device';
import { launchApp } from './support/launch';

const PASSPHRASE = 'correct horse';
const FILE = { id: '00000000-0000-7000-8000-00000000f11e', name: 'plan [2].txt', mime: 'text/plain', bytes: 300_000 };
const BYTES = Uint8Array.from({ length: FILE.bytes }, (_, n) => n % 251);

/** Plays the native side of the zip library, which takes plain paths and finds the files on disk. */
function fakeZip() {
  const { Directory, File } = require('expo-file-system');
  const uriOf = (path) => `file://${encodeURI(path)}`;
  require('react-native').NativeModules.RNZipArchive = {
    addListener() {},
    removeListeners() {},
    async zipFolder(folder, target) {
      const root = new Directory(uriOf(folder));
      const names = filesIn(root).map(({ uri }) => decodeURI(uri).slice(`file://${folder}`.length).replace(/^\//, ''));
      new File(uriOf(target)).write(JSON.stringify(names.sort()));
    },
  };
}

test('exports and a backup reach the share sheet, and the backup brings a deleted comment back with its file', async () => {
  const { screen, act, type, ...app } = await launchApp({
    url: '/my-page',
    async prepare() {
      fakeZip();
      await require('@/data/plan').entitlements.purchase('pro');
    },
  });
  const { File } = require('expo-file-system');
  const { shareAsync } = require('expo-sharing');
  const { replica, newId } = require('@/data/replica');
  const { storeAttachment, discardAttachments } = require('@/data/attachments/send');
  /** Also waits for the job that the press starts. */
  async function press(name, role) {
    await app.press(name, role);
    while (screen.queryByRole('button', { name: 'Cancel' })) await app.wait(200);
  }
  const shared = () => new File(shareAsync.mock.lastCall[0]);

  const commentId = newId();
  const { House, Roof } = await act(async () => {
    const ids = require('@team-gantt/core/testing/projects').addProject(replica, {
      name: 'House',
      tasks: [{ title: 'Roof' }],
    });
    await storeAttachment(ids.House, FILE.id, BYTES);
    replica.mutate('addComment', {
      projectId: ids.House,
      id: commentId,
      taskId: ids.Roof,
      body: '屋根',
      attachments: [FILE],
    });
    return ids;
  });

  await press(/^Export/);
  await press('Export');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/House%20[\d-]+\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(Buffer.from(await shared().bytes()).toString()).toBe(
    '\uFEFFtitle,start,end,progress,assignee\r\nRoof,2027-06-03,2027-06-03,0,\r\n',
  );

  await press(/^Export/);
  await press(/^Conversations/, 'radio');
  await press('Export');
  expect(await shared().json()).toEqual(['Task comments/Files/plan _2_.txt', 'Task comments/Transcript.txt']);
  expect(shared().parentDirectory.list()).toHaveLength(1);

  await press(/^Back up/);
  await type('Passphrase', 'short');
  await press('Make backup');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  for (const label of ['Passphrase', 'Repeat the passphrase']) await type(label, PASSPHRASE);
  await press('Make backup');
  const { name, uri } = shared();

  await act(async () => {
    replica.mutate('removeComment', { projectId: House, id: commentId });
    await discardAttachments(House, [FILE]);
  });
  require('expo-document-picker').getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri }] });
  await press(/^Restore a backup/);
  await press('Choose a file');
  await type('Passphrase', PASSPHRASE);
  await press('Open');
  expect(screen.getByText('Missing: 1 comment, 1 file')).toBeOnTheScreen();
  await press('Restore');
  const [comment] = replica.state.comments(House, Roof);
  const restored = await require('@/data/attachments/read').readAttachment(House, comment.attachments[0]);
  expect([comment.body, Buffer.from(restored).equals(BYTES)]).toEqual(['屋根', true]);

  await require('@/platform/save-file').forgetSavedFiles();
  expect(shared().exists).toBe(false);
});
