import { plural, t } from '@lingui/core/macro';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import type { ArgsOf, MutationName } from '@team-gantt/core/mutations/run';
import { NotLoaded } from '@team-gantt/core/state/reader';
import { History, type Direction } from '@team-gantt/core/sync/history';
import { create } from 'zustand';
import { notify } from './notices';
import { requirePlan } from './plan';
import { describeRefusal } from './refusals';
import { replica } from './replica';

const history = new History(replica);

/** Whether there is a step to take in each direction. */
export const useHistory = create<Record<Direction, boolean>>(() => ({ undo: false, redo: false }));

const publishHistory = () => useHistory.setState({ undo: !!history.peek('undo'), redo: !!history.peek('redo') });

/** Shows why an edit was refused. A closed Paywall has said so already. */
export function reportRefusal(refusal: Refusal | null): void {
  if (refusal && refusal.code !== 'plan') notify({ text: describeRefusal(refusal), tone: 'error' });
}

replica.subscribe((event) => {
  if (event.type === 'refused') notify({ text: describeRefusal(event.refusal), tone: 'error' });
});

/**
 * The one way to edit. The edit shows before this returns, unless a project must be loaded or a plan unlocked first.
 * `notice` is the toast, which offers Undo. Resolves to the refusal, if any, for the caller to show.
 */
export async function mutate<Name extends MutationName>(
  name: Name,
  args: ArgsOf<Name>,
  notice?: string,
): Promise<Refusal | null> {
  try {
    const outcome = replica.mutate(name, args);
    if (outcome.refusal) {
      const unlocked = outcome.refusal.code === 'plan' && (await requirePlan(outcome.refusal.feature));
      return unlocked ? await mutate(name, args, notice) : outcome.refusal;
    }
    if (history.record(outcome)) {
      publishHistory();
      // An older toast's Undo would now take back this edit instead of its own.
      notify(notice ? { text: notice, action: { label: t`Undo`, run: () => stepHistory('undo') } } : null);
    }
    return null;
  } catch (error) {
    if (!(error instanceof NotLoaded)) throw error;
    return (await replica.load([error.projectId])) ? mutate(name, args, notice) : { code: 'missing' };
  }
}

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
