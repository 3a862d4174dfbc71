import { msg } from '@lingui/core/macro';

/**
 * What the phone's system shows on the app's behalf. No screen imports these: they stand here to be in the catalog,
 * from which `plugins/with-languages.js` takes them at build time. Each is worded as in app.json.
 */
export const SYSTEM_TEXTS = [
  msg({ context: 'system', message: 'Team Gantt shows your events beside your tasks. They never leave this device.' }),
  msg({ context: 'system', message: 'Team Gantt uses the camera to attach photos to comments and messages.' }),
  msg({ context: 'system', message: 'Team Gantt attaches the photos that you choose to comments and messages.' }),
  msg({
    context: 'system',
    message: 'Team Gantt finds nearby devices to share a task or an invite with, and reaches a server on your network.',
  }),
  msg({ context: 'system', comment: 'The name of a widget', message: 'Next due' }),
  msg({ context: 'system', message: 'Your next three tasks, overdue first.' }),
  msg({ context: 'system', comment: 'The name of a widget', message: 'Due today' }),
  msg({ context: 'system', message: 'How many of your tasks are due today.' }),
];
