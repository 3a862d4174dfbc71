import { useLingui } from '@lingui/react/macro';
import { isOwner } from '@team-gantt/core/rules/access';
import { setArchived } from '@/data/archived-projects';
import { replica } from '@/data/replica';
import { Menu } from '@/ui/Menu';
import type { Anchor } from '@/ui/Popover';
import type { Chart } from './chart';
import type { CommandName } from './input/commands';
import { NUDGES } from './input/row-actions';
import { applies, commandItem, grouped } from './menu-items';
import { startPicking } from './select/picking';

/** What can be done with the picked tasks, or else with the selected row. */
export function RowMenu({ chart, anchor, onClose }: { chart: Chart; anchor: Anchor; onClose: () => void }) {
  const { t } = useLingui();
  const row = chart.selectedRow;
  const { popup } = chart.state;
  const item = (name: CommandName) => applies(chart, name) && commandItem(chart, name);
  const items = (...names: CommandName[]) => names.map(item);
  const select = row?.kind === 'task' && { label: t`Select`, onSelect: () => startPicking(chart, row) };
  const archive = row?.kind === 'project' &&
    isOwner(row.section.project, replica.userId) && {
      label: t({ message: 'Archive', comment: 'Verb' }),
      onSelect: () => void setArchived(row.section.project, true),
    };
  const groups = chart.state.picked
    ? [
        items('done', 'assign', 'duplicate', 'earlier', 'later'),
        items('moveUp', 'moveDown', 'indent', 'outdent'),
        items('pickAll'),
        items('remove'),
      ]
    : [
        [...items('open', 'rename', 'done', 'assign', 'addBelow', 'duplicate', 'link', 'shiftFollowing'), select],
        popup?.kind === 'menu' && popup.nudges ? items(...NUDGES) : [],
        items('moveUp', 'moveDown', 'indent', 'outdent', 'collapse'),
        [archive, item('remove')],
      ];
  // On a phone the menu covers its row.
  const name = !chart.state.picked && (row?.node?.task.title ?? row?.section.project.name);
  return <Menu label={name || t`Row actions`} anchor={anchor} items={grouped(...groups)} onClose={onClose} />;
}
