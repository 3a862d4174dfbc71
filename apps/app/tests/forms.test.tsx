import { launchApp } from './support/launch';

/** Opens Task Detail on "Paint", June 3 to 5, in a project that also has "Plaster". */
async function openTask() {
  const backHandlers = [];
  const app = await launchApp({
    async prepare() {
      jest.spyOn(require('react-native').BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        backHandlers.push(handler);
        return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
      });
    },
  });
  const { mutate } = require('@/data/mutate');
  const { replica } = require('@/data/replica');
  const { addProject, day } = require('@team-gantt/core/testing/projects');
  const tasks = ['Plaster', 'Paint'].map((title) => ({ title, start: '2027-06-03', end: '2027-06-05' }));
  const {
    Hall: projectId,
    Plaster: plasterId,
    Paint: taskId,
  } = await app.act(async () => addProject(replica, { name: 'Hall', tasks }));
  const { act } = app;
  await act(() => require('@/data/panel').showPanel({ kind: 'task', projectId, taskId }));

  return {
    ...app,
    day,
    plasterId,
    pressBack: () => act(async () => void backHandlers.at(-1)()),
    task: () => replica.state.task(projectId, taskId),
    links: () => replica.state.linksOf(projectId, taskId),
    editElsewhere: (edit) => act(() => mutate('editTasks', { projectId, ...edit(taskId) })),
  };
}

test('Save writes the title, a picked day, progress and a link as one edit', async () => {
  const { screen, fireEvent, act, press, type, task, links, day, plasterId } = await openTask();
  await type('Title', 'Paint twice');
  await press('Choose the last day');
  await press('Wednesday, June 9, 2027');
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await press('Add a dependency');
  await press(/Plaster/, 'option');
  await press('Save');
  expect(task()).toMatchObject({ title: 'Paint twice', endDate: day('2027-06-09'), progress: 5 });
  expect(links()).toMatchObject([{ fromTaskId: plasterId }]);

  await act(async () => require('@/data/mutate').stepHistory('undo'));
  expect(task()).toMatchObject({ title: 'Paint', endDate: day('2027-06-05'), progress: 0 });
  expect(links()).toEqual([]);
});

test('the Paywall opens above the sheet, Back closes one layer at a time, and typed text stays', async () => {
  const { screen, press, type, pressBack, task } = await openTask();
  await type('Title', 'Paint twice');
  await press('Add a description');
  await screen.findByText('Task descriptions come with Pro.');
  expect(screen.queryByLabelText('Title')).toBeNull();

  await pressBack();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paint twice');
  await pressBack();
  await press('Keep editing');

  await press('Add a description');
  await press('Unlock Pro monthly');
  await screen.findByLabelText('Description');
  await type('Description', 'Two coats');
  await press('Save');
  expect(task()).toMatchObject({ title: 'Paint twice', description: 'Two coats' });
});

test('after Pro lapses, a description can be read but not edited', async () => {
  const { act, task, editElsewhere } = await openTask();
  const { entitlements } = require('@/data/plan');
  await act(() => entitlements.purchase('pro'));
  await editElsewhere((id) => ({ update: [{ id, fields: { description: 'Two coats' } }] }));
  const lapsed = JSON.stringify(Date.now() - 1);
  await require('@/platform/storage')
    .openStore('device')
    .write(new Map([['entitlement/1/proExpiresAt', lapsed]]));
  const { id: taskId, projectId } = task();
  await act(() => require('@/data/replica').replica.saved());

  const next = await launchApp();
  await next.act(() => require('@/data/panel').showPanel({ kind: 'task', projectId, taskId }));
  const description = await next.screen.findByLabelText('Description');
  expect(description).toHaveDisplayValue('Two coats');
  expect(description).toHaveProp('readOnly', true);
  await next.type('Title', 'Paint twice');
  await next.press('Save');
  expect(require('@/data/replica').replica.state.task(projectId, taskId).title).toBe('Paint twice');
});

test('a task deleted elsewhere keeps what was typed, and says why it cannot be saved', async () => {
  const { screen, type, editElsewhere } = await openTask();
  await type('Title', 'Paint twice');
  await editElsewhere((id) => ({ remove: [id] }));
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paint twice');
  expect(screen.getByText('That task or project no longer exists.')).toBeOnTheScreen();
});
