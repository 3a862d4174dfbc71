import { filesIn } from './support/device';
import { withRealServer } from './support/server';

const server = withRealServer();
const [projectId, taskId] = ['0b6f0c1e-7a52-4f0e-9d55-3c1b6a1f2e10', '0b6f0c1e-7a52-4f0e-9d55-3c1b6a1f2e11'];
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe1);

const nativeModule = (name) => require(`../../../node_modules/${name}`).default;
const files = () => require('expo-file-system');

function inCache(name, content) {
  const file = new (files().File)(files().Paths.cache, name);
  file.write(content);
  return file.uri;
}

/** The native halves of the scaler, whose photos are 3000 by 4000 once upright, and of the uploader. */
function fakeNativeModules(answers) {
  nativeModule('expo-image-manipulator/src/NativeImageManipulatorModule').manipulate = () => {
    let size = { width: 3000, height: 4000 };
    const saveAsync = async ({ format }) => ({
      ...size,
      uri: inCache('scaled', `${format} ${size.width}x${size.height}`),
    });
    return {
      resize: (to) => (size = to),
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
  };
  const task = nativeModule('expo-file-system/src/ExpoFileSystem').FileSystemUploadTask.prototype;
  task.start = async (url, file, { httpMethod: method, headers }) => {
    const body = file.textSync();
    if (answers[body]) return answers[body];
    const reply = await fetch(url, { method, headers, body });
    return { status: reply.status, body: await reply.text() };
  };
}

async function signInWithProject() {
  const { send, session } = await server.signIn('ada@example.com', 'pro');
  await send('PUT', `/projects/${projectId}`, { name: 'House' });
  const task = { id: taskId, title: 'Roof', startDate: '2027-06-01', endDate: '2027-06-03' };
  await send('PUT', `/projects/${projectId}/tasks`, { tasks: [task] });
  await require('@/data/session').startSession(session);
}

async function openComments(answers, prepare) {
  const app = await server.launchApp({
    async prepare() {
      fakeNativeModules(answers);
      await prepare();
    },
  });
  const { until } = app;
  const find = (name) => until(() => app.screen.getAllByLabelText(name).at(-1));
  await until(() => expect(require('@/data/replica').replica.state.project(projectId)).toBeDefined());
  await app.act(async () => {
    await require('@/data/replica').replica.load([projectId]);
    require('@/data/panel').showPanel({ kind: 'task', projectId, taskId, tab: 'comments' });
  });
  return { ...app, find };
}

test('a photo and a file picked offline go up after a restart, and leave the phone with the account', async () => {
  let app = await openComments({}, signInWithProject);
  await app.find('Attach a photo or file');
  server.reachable = false;
  async function attach(source) {
    await app.press('Attach a photo or file');
    await app.press(source, 'menuitem');
  }
  const picker = nativeModule('expo-image-picker/src/ExponentImagePicker');
  picker.requestCameraPermissionsAsync = async () => ({ granted: false });
  await attach('Take a photo');
  await app.find('Open Settings');

  picker.requestCameraPermissionsAsync = async () => ({ granted: true });
  picker.launchCameraAsync = async () => ({ assets: [{ uri: inCache('1F0A.jpg', JPEG), fileName: '1F0A.jpg' }] });
  await attach('Take a photo');
  await app.find('Remove Photo.jpg');
  picker.launchImageLibraryAsync = jest.fn(async () => ({
    assets: [{ uri: inCache('2.jpg', JPEG), fileName: 'b.jpg' }],
  }));
  await attach('Photo library');
  await app.press('Remove b.jpg');
  expect(picker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(9);
  const document = { uri: inCache('3.pdf', '%PDF'), name: 'Quote.pdf', mimeType: 'application/pdf' };
  require('expo-document-picker').getDocumentAsync.mockResolvedValue({ assets: [document] });
  await attach('Files');
  await app.find('Remove Quote.pdf');
  await app.press('Send');
  await app.find('Waiting to upload');
  await app.until(() => expect(require('@/data/replica').replica.unsent).toBe(1));
  await app.act(() => require('@/data/replica').replica.saved());
  expect(filesIn(files().Paths.cache)).toEqual([]);

  // The library's stand-in for the disk does not outlast a launch by itself.
  const kept = filesIn(files().Paths.document).map((file) => [file.uri, file.textSync()]);
  expect(kept.map(([, text]) => text)).toEqual(['jpeg 1536x2048', '%PDF']);
  Object.assign(server, { reachable: true, requests: [] });
  const answers = { '%PDF': { status: 413, body: '{"code":"quota_full"}' } };
  app = await openComments(answers, () => {
    for (const [uri, text] of kept) {
      const file = new (files().File)(uri);
      file.create({ intermediates: true });
      file.write(text);
    }
  });
  await app.see('The project’s owner is out of room for files.');
  delete answers['%PDF'];
  await app.press('Retry uploading Quote.pdf');
  await app.until(() => expect(require('@/data/attachments/uploads').unsentUploads()).toBe(0));
  const uploads = server.requests.filter(({ url }) => url.includes('/attachments/'));
  expect(uploads.map(({ method, body }) => `${method} ${body}`)).toEqual(['PUT jpeg 1536x2048', 'PUT %PDF']);

  await app.press('Open Quote.pdf');
  const { shareAsync } = require('expo-sharing');
  await app.until(() =>
    expect(shareAsync.mock.lastCall).toEqual([expect.stringMatching(/\/Quote\.pdf$/), { mimeType: 'application/pdf' }]),
  );

  await app.press('View Photo.jpg');
  await app.find('Photo viewer');
  const { handlers } = require('react-native-gesture-handler/jest-utils').getByGestureTestId('viewer-pan');
  await app.act(async () => handlers.onEnd({ translationX: 0, translationY: 200 }, true));
  await app.until(() => expect(app.screen.queryByLabelText('Photo viewer')).toBeNull());

  await app.act(() => require('@/features/account/enter-and-leave').leaveAccount());
  expect(filesIn(files().Paths.document)).toEqual([]);
});
