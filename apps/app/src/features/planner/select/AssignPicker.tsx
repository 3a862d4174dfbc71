import { useLingui } from '@lingui/react/macro';
import { isMember } from '@team-gantt/core/rules/access';
import { Picker } from '@/ui/Picker';
import type { Anchor } from '@/ui/Popover';
import type { Chart } from '../chart';
import { assignTasks } from '../edits';
import { NOBODY } from '../find/criteria';
import { membersOf, peopleOptions } from '../people';
import { targetsOf } from './picking';

/** Offers those who are in every project that the tasks belong to. */
export function AssignPicker({ chart, anchor, onClose }: { chart: Chart; anchor: Anchor; onClose: () => void }) {
  const { t } = useLingui();
  const targets = () => targetsOf(chart, chart.selectedRow);
  const projects = targets().map(({ section }) => section.project);
  const members = membersOf(projects).filter(({ userId }) =>
    projects.every((project) => isMember(project, userId ?? '')),
  );
  return (
    <Picker
      label={t`Assign`}
      anchor={anchor}
      options={peopleOptions([{ value: NOBODY, label: t`Nobody` }], members)}
      onPick={(id) => assignTasks(targets(), id || null, members.find(({ userId }) => userId === id)?.name ?? '')}
      onClose={onClose}
    />
  );
}
