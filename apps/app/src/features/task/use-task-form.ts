import { t } from '@lingui/core/macro';
import type { LinkFields } from '@team-gantt/core/model/schemas';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { useRef, useState } from 'react';
import { describeTypedDay } from '@/components/use-typed-day';
import { mutate } from '@/data/mutate';
import { closePanel } from '@/data/panel';
import { describeProblem, describeRefusal } from '@/data/refusals';
import { newId, replica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { offerShifts } from '@/data/schedule';
import { reviewLinks, taskEdit, type LinkEdits, type Target } from './task-edit';
import { review, type Edits, type FormProblem, type Values } from './task-form';

type FieldName = keyof Values;

function describe(field: FieldName, problem: FormProblem): string {
  const isTyped =
    problem === 'unreadable' || problem === 'no_such_day' || problem === 'empty' || problem === 'year_out_of_range';
  return isTyped ? describeTypedDay(problem) : describeProblem(field, problem);
}

/** Why the plan's shape would not allow this parent and these links. What the user's tier allows is left for Save. */
function structuralError(target: Target, parentId: string | null, links: LinkEdits): string | undefined {
  const changed = { title: '-', ...(parentId !== target.saved.parentId && { parentId }) };
  const { refusal } = replica.check('editTasks', taskEdit(target, changed, links, newId));
  return refusal && refusal.code !== 'plan' ? describeRefusal(refusal) : undefined;
}

export type TaskForm = ReturnType<typeof useTaskForm>;

export function useTaskForm(target: Target) {
  const [edits, setEdits] = useState<Edits>({});
  const [linkEdits, setLinkEdits] = useState<LinkEdits>(new Map());
  // A problem shows once its field is left or the form is saved, not while a date is half typed.
  const [committed, setCommitted] = useState<Partial<Record<FieldName, boolean>>>({});
  const [pickError, setPickError] = useState<{ parentId?: string; dependsOn?: string }>({});
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const saving = useRef(false);

  const state = review(target.saved, edits);
  const links = reviewLinks(target, linkEdits);

  function edit(values: Edits) {
    setEdits((before) => ({ ...before, ...values }));
    setCommitted((before) => ({ ...before, ...Object.fromEntries(Object.keys(values).map((name) => [name, false])) }));
    setRefusal(null);
  }

  /** The tasks whose links the form may have broken. */
  const pressing = () => [
    ...(state.changed.startDate === undefined && state.changed.parentId === undefined ? [] : [target.taskId]),
    ...links.added.map(({ from }) => from.task.id),
    ...links.updated.map(({ fromTaskId }) => fromTaskId),
  ];

  /** Resolves to the first field that stands in the way. */
  async function save(): Promise<FieldName | undefined> {
    const invalid = Object.keys(state.problems) as FieldName[];
    setCommitted(Object.fromEntries(invalid.map((name) => [name, true])));
    if (invalid.length > 0) return state.problems.title ? 'title' : invalid[0];
    if (saving.current) return undefined;
    saving.current = true;
    const notice = target.saved.isNew ? t`Task added.` : t`Task saved.`;
    const refused = await mutate('editTasks', taskEdit(target, state.changed, linkEdits, newId), notice);
    saving.current = false;
    if (!refused) {
      closePanel();
      reveal({ projectId: target.projectId, taskId: target.taskId });
      offerShifts([{ projectId: target.projectId, taskIds: pressing() }], t`A linked task now comes too early.`);
    } else if (refused.code === 'loop')
      setPickError({ [links.added.length > 0 ? 'dependsOn' : 'parentId']: describeRefusal(refused) });
    else setRefusal(refused);
    return undefined;
  }

  return {
    ...state,
    edits,
    dirty: state.dirty || links.added.length + links.updated.length + links.removed.length > 0,
    dependsOn: links.shown,
    pickError,
    refusal,
    edit,
    save,
    commit: (field: FieldName) => setCommitted((before) => ({ ...before, [field]: true })),
    errorOf(field: FieldName) {
      const problem = state.problems[field];
      return problem && committed[field] ? describe(field, problem) : undefined;
    },
    /** A choice that would be refused is not taken; its reason shows beside the field. */
    setParent(parentId: string | null) {
      const error = structuralError(target, parentId, linkEdits);
      setPickError({ parentId: error });
      if (!error) edit({ parentId });
    },
    setDependency(taskId: string, wanted: boolean) {
      const next = new Map(linkEdits).set(taskId, wanted ? {} : null);
      const error = wanted ? structuralError(target, state.values.parentId, next) : undefined;
      setPickError({ dependsOn: error });
      if (!error) setLinkEdits(next);
    },
    editDependency: (taskId: string, fields: LinkFields) =>
      setLinkEdits((before) => new Map(before).set(taskId, { ...before.get(taskId), ...fields })),
    /** For a move to another project, where these tasks and people do not exist. */
    forgetRelations() {
      edit({ parentId: null, assigneeId: null });
      setLinkEdits(new Map());
      setPickError({});
    },
  };
}
