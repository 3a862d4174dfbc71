import { i18n } from '@/i18n/setup';
import type { MenuItem } from '@/ui/Menu';
import type { Chart } from './chart';
import { COMMANDS, runCommand, type CommandName } from './input/commands';
import { keyHint } from './input/keys';

export const commandItem = (chart: Chart, name: CommandName): MenuItem => ({
  label: i18n._(COMMANDS[name].label),
  hint: keyHint(name),
  danger: name === 'remove',
  onSelect: () => runCommand(chart, name),
});

export const applies = (chart: Chart, name: CommandName): boolean => !!COMMANDS[name].action(chart, chart.selectedRow);

/** One list, with a line between the groups that have any items. */
export const grouped = (...groups: (MenuItem | false)[][]): MenuItem[] =>
  groups
    .map((group) => group.filter((item) => item !== false))
    .filter((items) => items.length > 0)
    .flatMap((items, group) => items.map((item, index) => ({ ...item, startsGroup: index === 0 && group > 0 })));
