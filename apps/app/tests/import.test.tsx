import { device } from './support/device';
import { launchApp } from './support/launch';

// Where it sees Node's Buffer, which phones lack, this library takes Expo's TextDecoder for a complete one.
jest.mock('../../../node_modules/@exodus/bytes/fallback/platform.native.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const platform = jest.requireActual('../../../node_modules/@exodus/bytes/fallback/platform.native.js');
  globalThis.Buffer = nodeBuffer;
  return platform;
});

const PLAN = [
  '\uFEFFAufgabe;Anfang;Ende;Vorgänger',
  'Küche;;;',
  '  Abriss;03.06.2027;04.06.2027;',
  '  設計;07.06.2027;25.06.2027;Abriss',
].join('\r\n');

/** Opens the sheet over the Planner. `choose` plays the system's picker, which hands over a copy in the cache. */
async function launch() {
  const app = await launchApp();
  const picker = require('expo-document-picker');
  const { File, Paths } = require('expo-file-system');

  async function choose(name, content, details = {}) {
    const copy = new File(Paths.cache, name);
    copy.write(content);
    picker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri, ...details }] });
    await app.press('Choose a file');
    await app.wait(500);
  }

  await app.press('Import a plan');
  return { ...app, picker, choose, state: () => require('@/data/replica').replica.state };
}

test('a picked file is previewed, unlocked, imported whole and undone in one step', async () => {
  const { screen, picker, press, choose, state } = await launch();
  await choose('Haus.csv', PLAN);
  expect(picker.getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
  expect(screen.getByText('3 tasks · 2 nested · 1 link')).toBeOnTheScreen();
  expect(screen.getByText(/subtasks, which need Pro/)).toBeOnTheScreen();

  await press('Import 3 tasks');
  expect(state().projects()).toEqual([]);
  await press('Unlock Pro monthly');
  const [project] = state().projects();
  expect(project).toMatchObject({ name: 'Haus', holidayRegion: 'US' });
  const [kitchen] = state().tree(project.id).roots;
  expect(kitchen.children.map(({ task }) => task.title)).toEqual(['Abriss', '設計']);
  expect(screen.queryByText('Import Haus.csv')).toBeNull();
  expect(screen.getByText('Imported 3 tasks.')).toBeOnTheScreen();

  await press('Undo');
  expect(state().projects()).toEqual([]);
});

test('a cancelled, failed or oversized pick changes nothing, and pasted rows and old encodings are read', async () => {
  const { screen, picker, press, choose, state } = await launch();
  picker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  expect(screen.queryByText(/could not/i)).toBeNull();

  picker.getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document.'));
  await press('Choose a file');
  expect(screen.getByText(/could not be fetched/)).toBeOnTheScreen();

  await choose('huge.csv', PLAN, { size: 150 * 1024 * 1024 });
  expect(screen.getByText(/huge\.csv\. It is 150 MB, and the limit is 100 MB/)).toBeOnTheScreen();

  await press('Paste rows');
  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  device.clipboard = 'Walls\nRoof';
  await press('Paste rows');
  expect(screen.getByRole('button', { name: 'Import 2 tasks' })).toBeOnTheScreen();
  await press('Back');

  // Shift JIS, which Expo's own decoder does not know.
  const titles = Buffer.from('90dd8c760a8ec0919582c6836583588367', 'hex');
  await choose('old.csv', new Uint8Array([...Buffer.from('title\n'), ...titles]));
  expect(screen.getByText('実装とテスト')).toBeOnTheScreen();
  expect(state().projects()).toEqual([]);
});
