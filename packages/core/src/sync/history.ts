import { inverseOf, type RevertArgs } from '../mutations/revert';
import type { Outcome } from '../mutations/run';
import type { Made, Replica } from './replica';

const DEPTH = 200;

export type Direction = 'undo' | 'redo';

/** One tab's undo and redo stacks. */
export class History {
  private readonly stacks: Record<Direction, RevertArgs[]> = { undo: [], redo: [] };

  constructor(private readonly replica: Replica) {}

  /** What the next step in that direction would do. */
  peek(direction: Direction): RevertArgs | undefined {
    return this.stacks[direction].at(-1);
  }

  clear(): void {
    this.stacks.undo.length = this.stacks.redo.length = 0;
  }

  /** Returns whether the edit can be undone. */
  record(edit: Made): boolean {
    const recorded = this.push('undo', edit);
    if (recorded) this.stacks.redo.length = 0;
    return recorded;
  }

  /** Null when there is nothing to step over. A refused step is dropped, so that it cannot block older ones. */
  step(direction: Direction): Outcome | null {
    const args = this.peek(direction);
    if (!args) return null;
    const outcome = this.replica.mutate('revert', args);
    this.stacks[direction].pop();
    if (!outcome.refusal) this.push(direction === 'undo' ? 'redo' : 'undo', outcome);
    return outcome;
  }

  private push(direction: Direction, { id, changes }: Made): boolean {
    const inverse = inverseOf(id, changes);
    if (inverse && this.stacks[direction].push(inverse) > DEPTH) this.stacks[direction].shift();
    return inverse !== null;
  }
}
