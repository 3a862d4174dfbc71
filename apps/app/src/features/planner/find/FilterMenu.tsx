import { useLingui } from '@lingui/react/macro';
import { replica } from '@/data/replica';
import { Menu } from '@/ui/Menu';
import { Picker } from '@/ui/Picker';
import type { Anchor } from '@/ui/Popover';
import type { Chart } from '../chart';
import { commandItem, grouped } from '../menu-items';
import { membersOf, peopleOptions } from '../people';
import { isInPlanner } from '../scene/listing';
import { NOBODY } from './criteria';
import { SWITCHES, switchLabels } from './wording';

const ANYONE = '*';

interface FilterProps {
  chart: Chart;
  anchor: Anchor;
  onClose: () => void;
}

const everyone = () => membersOf(replica.state.projects().filter(isInPlanner));

export function FilterMenu({ chart, ...menu }: FilterProps) {
  const { t } = useLingui();
  const { criteria } = chart.state;
  const mine = criteria.personId === replica.userId;
  const someoneElses = criteria.personId !== null && !mine;
  const items = grouped(
    [
      { label: t`Mine`, checked: mine, onSelect: () => chart.find({ personId: mine ? null : replica.userId }) },
      (someoneElses || everyone().length > 1) && {
        label: t`Assigned to…`,
        checked: someoneElses,
        onSelect: () => chart.set({ popup: { kind: 'filterPerson' } }),
      },
      ...SWITCHES.map((name) => ({
        label: switchLabels()[name],
        checked: criteria[name],
        onSelect: () => chart.find({ [name]: !criteria[name] }),
      })),
    ],
    [{ ...commandItem(chart, 'byPerson'), checked: criteria.byPerson }],
  );
  return <Menu label={t`Filter`} items={items} {...menu} />;
}

export function PersonFilter({ chart, ...picker }: FilterProps) {
  const { t } = useLingui();
  const first = [
    { value: ANYONE, label: t`Anyone` },
    { value: NOBODY, label: t`Nobody` },
  ];
  return (
    <Picker
      label={t`Assigned to`}
      options={peopleOptions(first, everyone())}
      value={chart.state.criteria.personId ?? ANYONE}
      onPick={(id) => chart.find({ personId: id === ANYONE ? null : id })}
      {...picker}
    />
  );
}
