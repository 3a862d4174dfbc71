import { launchApp } from './support/launch';

jest.mock('../../../node_modules/expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: {
    printToFileAsync: jest.fn(async (options) => {
      const { File, Paths } = require('expo-file-system');
      const file = new File(Paths.cache, 'printed.pdf');
      file.write(JSON.stringify(options));
      return { uri: file.uri, numberOfPages: 1 };
    }),
  },
}));

test('a lag shifts a task over a holiday in one undo step, and the chart reaches the share sheet as a PDF', async () => {
  const { screen, act, press, type, turn } = await launchApp({
    prepare: () => require('@/data/plan').entitlements.purchase('pro'),
  });
  const { addProject, day } = require('@team-gantt/core/testing/projects');
  const { replica } = require('@/data/replica');

  const ids = await act(async () => {
    const tasks = [
      { title: '屋根', start: '2027-06-14', end: '2027-06-16' },
      { title: 'Paint', start: '2027-06-17', after: ['屋根'] },
    ];
    const made = addProject(replica, { name: 'House', holidayRegion: 'US', tasks });
    await require('@/data/panel').showPanel({ kind: 'task', projectId: made.House, taskId: made.Paint });
    return made;
  });
  const paint = () => replica.state.task(ids.House, ids.Paint);
  await screen.findByText('Critical');
  await press('Link from 屋根');
  await type('Lag in working days', '2');
  await press('Done');
  await turn('Milestone', true);
  await press('Save');
  await press('Shift following');
  // Friday the 18th is Juneteenth.
  expect(paint()).toMatchObject({ milestone: true, startDate: day('2027-06-21'), endDate: day('2027-06-21') });
  await press('Undo');
  expect(paint()).toMatchObject({ milestone: true, startDate: day('2027-06-17') });

  act(() => require('expo-router').router.navigate('/my-page'));
  await press(/^Export/);
  await press(/PDF or print/, 'radio');
  await press('Next');
  await press('Portrait', 'radio');
  await press('Share PDF');
  const { shareAsync } = require('expo-sharing');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/House\.pdf$/), { mimeType: 'application/pdf' });
  const { File } = require('expo-file-system');
  const printed = JSON.parse(await new File(shareAsync.mock.lastCall[0]).text());
  expect(printed).toMatchObject({ width: 612, height: 792, html: expect.stringMatching(/屋根.*Juneteenth/s) });
});
