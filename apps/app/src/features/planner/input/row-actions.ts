/** What a screen reader can do to a row, in place of dragging it. */
import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { notify } from '@/data/notices';
import { i18n } from '@/i18n/setup';
import type { Chart } from '../chart';
import type { RowId } from '../scene/listing';
import { COMMANDS, runCommand, type CommandName } from './commands';
import { activateById } from './taps';

const MOVES = ['earlier', 'later'] as const;
const ORDER = ['moveUp', 'moveDown', 'menu'] as const;

export const NUDGES = [...MOVES, 'startEarlier', 'startLater', 'endEarlier', 'endLater'] as const;

const NAMES = {
  resizable: [...NUDGES, ...ORDER],
  rigid: [...MOVES, ...ORDER],
  project: ORDER,
} satisfies Record<string, readonly CommandName[]>;

const listOf = (names: readonly CommandName[]) => [
  { name: 'activate' },
  ...names.map((name) => ({ name, label: i18n._(COMMANDS[name].label) })),
];

const lists = new Map<string, ReturnType<typeof listOf>>();

/** Rows of a kind share one list, so whether an action applies is asked only once it is chosen. */
export function actionsFor(kind: keyof typeof NAMES) {
  if (Platform.OS === 'web') return undefined;
  const key = i18n.locale + kind;
  if (!lists.has(key)) lists.set(key, listOf(NAMES[kind]));
  return lists.get(key);
}

/** A browser has no actions, so there a bar opens the menu that has them, unless a bar is being chosen. */
export function actOnRow(chart: Chart, id: RowId, action = 'activate'): void {
  const { picked, linkingFrom } = chart.state;
  const opensMenu = Platform.OS === 'web' && id.taskId !== undefined && !picked?.byTaps && !linkingFrom;
  if (action === 'activate' && !opensMenu) return activateById(chart, id, id.taskId ? 'bar' : 'toggle');
  const row = chart.scene.find(id);
  chart.select(row);
  if (!id.taskId || !picked?.ids.has(id.taskId)) chart.set({ picked: null });
  if (!runCommand(chart, action === 'activate' ? 'menu' : (action as CommandName), row))
    notify({ text: t({ message: 'This row cannot be changed that way.', comment: 'After a screen reader’s action' }) });
}
