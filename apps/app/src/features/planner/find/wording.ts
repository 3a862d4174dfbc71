import { t } from '@lingui/core/macro';
import { replica } from '@/data/replica';
import { membersOf } from '../people';
import { NOBODY, type Criteria } from './criteria';

export const SWITCHES = ['overdue', 'thisWeek', 'unfinished'] as const;

export const switchLabels = (): Record<(typeof SWITCHES)[number], string> => ({
  overdue: t`Overdue`,
  thisWeek: t`This week`,
  unfinished: t`Unfinished`,
});

function describePerson(personId: string): string {
  if (personId === replica.userId) return t`Mine`;
  if (personId === NOBODY) return t`Unassigned`;
  return membersOf(replica.state.projects()).find(({ userId }) => userId === personId)?.name ?? t`A former member`;
}

/** The filters that are on. The search's words show in its own field. */
export const describeCriteria = (criteria: Criteria): string[] => [
  ...(criteria.personId === null ? [] : [describePerson(criteria.personId)]),
  ...SWITCHES.filter((name) => criteria[name]).map((name) => switchLabels()[name]),
  ...(criteria.byPerson ? [t`By person`] : []),
];
