import type { Plan } from '@team-gantt/core/formats/plan/plan';
import type { DateQuestion, Reading } from '@team-gantt/core/formats/plan/refusal';
import { assignRole, guessMapping, type Mapping } from '@team-gantt/core/formats/table/columns';
import type { Role } from '@team-gantt/core/formats/table/header-words';
import type { DateOptions } from '@team-gantt/core/formats/table/read-dates';
import { readPlan } from '@team-gantt/core/formats/table/read-plan';
import type { Table } from '@team-gantt/core/formats/table/table';
import { useEffect, useState } from 'react';
import { afterPaint } from '@/ui/after-paint';

interface Choices extends DateOptions {
  mapping: Mapping;
}

interface Result {
  choices: Choices;
  reading: Reading<Plan>;
  /** Stays once it is answered, so that the answer can be changed. */
  question: DateQuestion | null;
}

const isDateRole = (role: Role | null | undefined) => role === 'start' || role === 'end';

/** The plan that a table gives with the user's choices. The last result stays on show while the next is worked out. */
export function usePlanReading(table: Table) {
  const [choices, setChoices] = useState<Choices>(() => ({ mapping: guessMapping(table) }));
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    let wanted = true;
    void (async () => {
      await afterPaint();
      if (!wanted) return;
      const reading = readPlan(table, choices.mapping, choices);
      const asked = reading.refusal?.code === 'ambiguous_dates' ? reading.refusal : null;
      setResult((last) => ({ choices, reading, question: asked ?? (choices.dateOrder && last?.question) ?? null }));
    })();
    return () => {
      wanted = false;
    };
  }, [table, choices]);

  return {
    choices,
    plan: result?.reading.value,
    refusal: result?.reading.refusal,
    question: result?.question,
    busy: result?.choices !== choices,
    answer: (options: DateOptions) => setChoices({ ...choices, ...options }),
    assign: (column: number, role: Role | null) => {
      // Other dates raise their own question.
      const changesDates = isDateRole(role) || isDateRole(choices.mapping.roles[column]);
      const dateOrder = changesDates ? undefined : choices.dateOrder;
      setChoices({ ...choices, dateOrder, mapping: assignRole(choices.mapping, column, role) });
    },
  };
}
