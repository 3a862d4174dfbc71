import { plural, t } from '@lingui/core/macro';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { projectOf, type ArgsOf, type MutationName } from '@team-gantt/core/mutations/run';
import { followsOwnersPlan, isOwner } from '@team-gantt/core/rules/access';
import type { Feature } from '@team-gantt/core/rules/plans';
import { NotLoaded } from '@team-gantt/core/state/reader';
import { History, type Direction } from '@team-gantt/core/sync/history';
import type { Made } from '@team-gantt/core/sync/replica';
import { create } from 'zustand';
import { notify } from './notices';
import { requirePlan } from './plan';
import { describeReceivedLimit, describeRefusal } from './refusals';
import { replica, useOpenAccount } from './replica';

const history = new History(replica);

/** Whether there is a step to take in each direction. */
export const useHistory = create<Record<Direction, boolean>>(() => ({ undo: false, redo: false }));

const publishHistory = () => useHistory.setState({ undo: !!history.peek('undo'), redo: !!history.peek('redo') });

/** Shows why an edit was refused. A closed Paywall has said so already. */
export function reportRefusal(refusal: Refusal | null): void {
  if (refusal && refusal.code !== 'plan') notify({ text: describeRefusal(refusal) });
}

replica.subscribe((event) => {
  if (event.type === 'refused') notify({ text: describeRefusal(event.refusal) });
});

useOpenAccount.subscribe(() => {
  history.clear();
  publishHistory();
});

/** Resolves to whether the edit is worth trying again. Only an owner can unlock a project's features. */
async function unlock(feature: Feature, projectId: unknown): Promise<boolean> {
  const project = typeof projectId === 'string' ? replica.state.project(projectId) : undefined;
  const reason = project?.received && feature === 'moreTasks' ? describeReceivedLimit() : undefined;
  if (!project || !followsOwnersPlan(feature) || isOwner(project, replica.userId)) return requirePlan(feature, reason);
  notify({ text: describeRefusal({ code: 'plan', feature }) });
  return false;
}

async function run<Name extends MutationName>(
  name: Name,
  args: ArgsOf<Name>,
  onMade: (edit: Made) => void,
): Promise<Refusal | null> {
  try {
    const outcome = replica.mutate(name, args);
    if (!outcome.refusal) onMade(outcome);
    else if (outcome.refusal.code === 'plan' && (await unlock(outcome.refusal.feature, projectOf(name, args))))
      return await run(name, args, onMade);
    return outcome.refusal;
  } catch (error) {
    if (!(error instanceof NotLoaded)) throw error;
    return (await replica.load([error.projectId])) ? run(name, args, onMade) : { code: 'missing' };
  }
}

function record(edits: Made[], notice: string | undefined): void {
  if (!history.record(...edits)) return;
  publishHistory();
  // An older toast's Undo would now take back this edit instead of its own.
  notify(notice ? { text: notice, action: { label: t`Undo`, run: () => stepHistory('undo') } } : null);
}

/**
 * The one way to edit. The edit shows before this returns, unless a project must be loaded or a plan unlocked first.
 * `notice` is the toast, which offers Undo. Resolves to the refusal, if any, for the caller to show.
 */
export const mutate = <Name extends MutationName>(
  name: Name,
  args: ArgsOf<Name>,
  notice?: string,
): Promise<Refusal | null> => run(name, args, (edit) => record([edit], notice));

/**
 * As `mutate`, for one edit to each of several loaded projects: all are made or none, and they undo as one step.
 * `onMade` comes before the toast is drawn, so it can add to it.
 */
export async function mutateProjects(
  edits: readonly ArgsOf<'editTasks'>[],
  notice: string,
  onMade?: () => void,
): Promise<Refusal | null> {
  const done = (made: Made[]) => {
    record(made, notice);
    onMade?.();
  };
  if (edits.length < 2) return edits[0] ? run('editTasks', edits[0], (edit) => done([edit])) : null;
  for (const args of edits) {
    const { refusal } = replica.check('editTasks', args);
    if (refusal?.code === 'plan' && (await unlock(refusal.feature, args.projectId)))
      return mutateProjects(edits, notice, onMade);
    if (refusal) return refusal;
  }
  const outcomes = edits.map((args) => replica.mutate('editTasks', args));
  done(outcomes.flatMap((outcome) => (outcome.refusal ? [] : outcome)));
  return outcomes.find((outcome) => outcome.refusal)?.refusal ?? null;
}

/** As `mutate`, for what `replica.prepareImport` has returned. It opens no Paywall. */
export function mutatePrepared(make: () => Made | { refusal: Refusal }, notice: string): Refusal | null {
  const outcome = make();
  if (!outcome.refusal) record([outcome], notice);
  return outcome.refusal;
}

/** As `mutate`, for what undo must not take back. */
export const mutateUnrecorded = <Name extends MutationName>(name: Name, args: ArgsOf<Name>): Promise<Refusal | null> =>
  run(name, args, () => undefined);

/** The projects that the history touches stay loaded, so this never has to wait. */
export function stepHistory(direction: Direction): void {
  const outcome = history.step(direction);
  if (!outcome) return;
  publishHistory();
  if (outcome.refusal) return reportRefusal(outcome.refusal);

  const { skipped } = outcome;
  const back = direction === 'undo' ? 'redo' : 'undo';
  const done = direction === 'undo' ? t`Undone.` : t`Redone.`;
  const kept = plural(skipped, { one: '# newer change was kept.', other: '# newer changes were kept.' });
  const action = { label: back === 'redo' ? t`Redo` : t`Undo`, run: () => stepHistory(back) };
  notify({ text: skipped > 0 ? `${done} ${kept}` : done, action: outcome.changes.length > 0 ? action : undefined });
}
