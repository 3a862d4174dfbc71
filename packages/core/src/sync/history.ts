import { inverseOf, type RevertArgs } from '../mutations/revert';
import type { Outcome } from '../mutations/run';
import type { Made, Replica } from './replica';

const DEPTH = 200;

export type Direction = 'undo' | 'redo';

/** One tab's undo and redo stacks. */
export class History {
  /** A step has one part for each project that it touches. */
  private readonly stacks: Record<Direction, RevertArgs[][]> = { undo: [], redo: [] };

  constructor(private readonly replica: Replica) {}

  /** What the next step in that direction would do. */
  peek(direction: Direction): readonly RevertArgs[] | undefined {
    return this.stacks[direction].at(-1);
  }

  clear(): void {
    this.stacks.undo.length = this.stacks.redo.length = 0;
  }

  /** Makes one step of the edits. Returns whether it can be undone. */
  record(...edits: Made[]): boolean {
    const recorded = this.push('undo', edits);
    if (recorded) this.stacks.redo.length = 0;
    return recorded;
  }

  /**
   * Null when there is nothing to step over. A refused step is dropped, so that it cannot block older ones. When only
   * some of its parts are refused, they count as skipped.
   */
  step(direction: Direction): Outcome | null {
    const outcomes = this.peek(direction)?.map((args) => this.replica.mutate('revert', args));
    if (!outcomes) return null;
    this.stacks[direction].pop();
    const made = outcomes.flatMap((outcome) => (outcome.refusal ? [] : outcome));
    this.push(direction === 'undo' ? 'redo' : 'undo', made);
    if (outcomes.length === 1 || made.length === 0) return outcomes[0] ?? null;
    const skipped = made.reduce((sum, part) => sum + part.skipped, outcomes.length - made.length);
    return { refusal: null, changes: made.flatMap((part) => part.changes), skipped };
  }

  private push(direction: Direction, edits: readonly Made[]): boolean {
    const parts = edits.flatMap(({ id, changes }) => inverseOf(id, changes) ?? []).reverse();
    if (parts.length > 0 && this.stacks[direction].push(parts) > DEPTH) this.stacks[direction].shift();
    return parts.length > 0;
  }
}
