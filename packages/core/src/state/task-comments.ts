import { isLive, type Comment } from '../model/records';

const NONE: readonly never[] = [];

const byTime = (a: Comment, b: Comment) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** One project's comments. A deleted task's stay here, out of reach until undo brings it back. */
export class TaskComments {
  private readonly rows = new Map<string, Comment>();
  private readonly threads = new Map<string, readonly Comment[]>();

  get size(): number {
    return this.rows.size;
  }

  get(id: string): Comment | undefined {
    return this.rows.get(id);
  }

  /** The live ones, oldest first. The same list until one of them changes. */
  of(taskId: string): readonly Comment[] {
    return this.threads.get(taskId) ?? NONE;
  }

  /** Takes each row at most once. */
  write(comments: readonly Comment[]): void {
    const threads = new Map<string, Map<string, Comment>>();
    const threadOf = ({ taskId }: Comment) => {
      const thread = threads.get(taskId) ?? new Map(this.of(taskId).map((each) => [each.id, each]));
      threads.set(taskId, thread);
      return thread;
    };
    for (const comment of comments) {
      const old = this.rows.get(comment.id);
      if (old) threadOf(old).delete(old.id);
      if (isLive(comment)) threadOf(comment).set(comment.id, comment);
      this.rows.set(comment.id, comment);
    }
    for (const [taskId, thread] of threads) this.threads.set(taskId, [...thread.values()].sort(byTime));
  }

  /** Drops a deleted row altogether. */
  forget(id: string): void {
    this.rows.delete(id);
  }
}
