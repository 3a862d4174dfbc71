import type { ProjectCopy } from './project-copy';

/** A row takes roughly a kilobyte. */
const MAX_ROWS = 500_000;

/** The projects lately edited on this node, so that an edit need not read its whole project. */
export class ProjectCache {
  /** Least recently used first. */
  private readonly copies = new Map<string, { copy: ProjectCopy; rows: number }>();
  private readonly queues = new Map<string, Promise<unknown>>();
  private rows = 0;

  constructor(private readonly maxRows = MAX_ROWS) {}

  /**
   * Runs one job at a time for each project. The job gets the copy, and keeps one only by calling `keep`: a job that
   * fails halfway may have written rows to it that the database never took.
   */
  async use<T>(
    projectId: string,
    job: (copy: ProjectCopy | undefined, keep: (copy: ProjectCopy) => void) => Promise<T>,
  ): Promise<T> {
    const start = () => job(this.take(projectId), (copy) => this.keep(projectId, copy));
    const running = (this.queues.get(projectId) ?? Promise.resolve()).then(start, start);
    this.queues.set(projectId, running);
    try {
      return await running;
    } finally {
      if (this.queues.get(projectId) === running) this.queues.delete(projectId);
    }
  }

  private take(projectId: string): ProjectCopy | undefined {
    const entry = this.copies.get(projectId);
    this.copies.delete(projectId);
    this.rows -= entry?.rows ?? 0;
    return entry?.copy;
  }

  private keep(projectId: string, copy: ProjectCopy): void {
    this.copies.set(projectId, { copy, rows: copy.rowCount });
    this.rows += copy.rowCount;
    for (const id of this.copies.keys()) {
      if (this.rows <= this.maxRows || id === projectId) break;
      this.take(id);
    }
  }
}
