import { launchApp } from './support/launch';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));

test('language and theme change at once, and a reset leaves no store and lets nothing write', async () => {
  const { screen, act, press, waitFor } = await launchApp({ url: '/my-page' });
  const setColorScheme = jest.spyOn(require('react-native').Appearance, 'setColorScheme');

  await press(/Language/);
  await press('Deutsch', 'option');
  await screen.findByText('Sonntag');
  await press(/Sprache/);
  await press('English', 'option');
  await press(/Theme/);
  await press('Dark', 'option');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  // The stand-in SQLite keeps no files, so these are put where it would, with an earlier account's and a stranger's.
  const { Directory, File } = require('expo-file-system');
  const folder = new Directory('file:///databases');
  folder.create({ intermediates: true });
  for (const name of ['team-gantt-device.db', 'team-gantt-device.db-wal', 'team-gantt-plans-old.db', 'other.db'])
    new File(folder, name).create();
  const job = jest.fn().mockRejectedValueOnce(new Error('Stuck'));
  require('@/data/device-data').onReset(job);

  await press('Reset app');
  await press('Erase and reset');
  await screen.findByText(/could not be removed/);
  expect(folder.list()).toHaveLength(4);
  await press('Erase the rest');
  await waitFor(() => expect(require('expo').reloadAppAsync).toHaveBeenCalled());
  expect(folder.list().map((file) => file.name)).toEqual(['other.db']);

  sqliteDisk.files.clear();
  await act(async () => {
    void require('@/data/prefs').setPrefs({ weekStart: 3 });
    void require('@/data/plan-stores')
      .planStoreOf('late')
      .write(new Map([['key', 'value']]));
    await jest.advanceTimersByTimeAsync(10_000);
  });
  expect(sqliteDisk.files.size).toBe(0);
});
