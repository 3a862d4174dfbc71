import { useLingui } from '@lingui/react/macro';
import type { Source } from '@team-gantt/core/formats/open-file';
import type { Assignable } from '@team-gantt/core/formats/plan/assignees';
import type { DateQuestion } from '@team-gantt/core/formats/plan/refusal';
import { assignRole, guessMapping } from '@team-gantt/core/formats/table/columns';
import type { Role } from '@team-gantt/core/formats/table/header-words';
import type { DateOptions } from '@team-gantt/core/formats/table/read-dates';
import type { Project } from '@team-gantt/core/model/records';
import { useCallback, useMemo, useState } from 'react';
import { useSession } from '@/data/session';
import { today } from '@/data/today';
import { reviewOf, type Choices } from './review';
import { useSteps } from './use-steps';

const isDateRole = (role: Role | null | undefined) => role === 'start' || role === 'end';

/** Those who have joined the project. In a new one, or one that has yet to reach the server, that is the user. */
function useAssignable(project: Project | undefined): Assignable[] {
  const session = useSession();
  const members = project?.members;
  return useMemo(() => {
    const joined = (members ?? []).flatMap(({ userId, name, email, status }) =>
      userId && status === 'accepted' ? { userId, name, email } : [],
    );
    if (joined.length > 0 || !session) return joined;
    return [{ userId: session.userId, name: session.displayName, email: session.email }];
  }, [members, session]);
}

/** What the source gives with the user's choices. The last result stays on show while the next is worked out. */
export function useReview(source: Source, project: Project | undefined) {
  const { t } = useLingui();
  const members = useAssignable(project);
  const [choices, setChoices] = useState<Choices>(() => ({
    mapping: source.table ? guessMapping(source.table) : { roles: [], guessed: [] },
  }));
  /** Stays once it is answered, so that the answer can be changed. */
  const [answered, setAnswered] = useState<DateQuestion | null>(null);
  const work = useCallback(() => reviewOf(source, choices, members, today()), [source, choices, members]);
  const { value: reading, progress } = useSteps(t`Checking the tasks…`, work);
  const refusal = reading?.refusal;
  const question = refusal?.code === 'ambiguous_dates' ? refusal : choices.dateOrder && answered;

  const answer = useCallback(
    (options: DateOptions) => {
      setAnswered(question ?? null);
      setChoices({ ...choices, ...options });
    },
    [choices, question],
  );
  const assign = useCallback(
    (column: number, role: Role | null) => {
      // Other dates raise their own question.
      const changesDates = isDateRole(role) || isDateRole(choices.mapping.roles[column]);
      const dateOrder = changesDates ? undefined : choices.dateOrder;
      setChoices({ ...choices, dateOrder, mapping: assignRole(choices.mapping, column, role) });
    },
    [choices],
  );
  return { choices, review: reading?.value, refusal, question, progress, answer, assign };
}
