import { useLingui } from '@lingui/react/macro';
import { Menu } from '@/ui/Menu';
import type { Chart } from './chart';
import { COMMANDS, runCommand, type CommandName } from './input/commands';
import { keyHint } from './input/keys';

const GROUPS: CommandName[][] = [
  ['open', 'rename', 'done', 'addBelow', 'link'],
  ['moveUp', 'moveDown', 'indent', 'outdent', 'collapse'],
  ['remove'],
];

/** What can be done with the selected row. */
export function RowMenu({ chart, at, onClose }: { chart: Chart; at: { x: number; y: number }; onClose: () => void }) {
  const { t } = useLingui();
  const items = GROUPS.flatMap((group, groupIndex) =>
    group
      .filter((name) => COMMANDS[name].action(chart, chart.selectedRow))
      .map((name, index) => ({
        label: t(COMMANDS[name].label),
        hint: keyHint(name),
        danger: name === 'remove',
        startsGroup: index === 0 && groupIndex > 0,
        onSelect: () => runCommand(chart, name),
      })),
  );
  return <Menu label={t`Row actions`} anchor={at} items={items} onClose={onClose} />;
}
