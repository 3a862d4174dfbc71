import type { Day } from '../model/day';
import type { Project } from '../model/records';
import { digestDue, type DueDigest } from '../rules/due';
import type { PlanState } from '../state/plan-state';
import { readMyTasks, type Plans } from './my-tasks';
import type { ReplicaEvent } from './replica';

/** Keeps a digest for each project, so that an edit costs a note now, and later a reading of that project alone. */
export class DueCache {
  private readonly digests = new Map<string, Promise<DueDigest>>();
  private basis: { state: PlanState; today: Day } | undefined;

  /** `breathe` is awaited between slices of work, to let the interface run. */
  constructor(private readonly breathe: () => void | Promise<void>) {}

  /** Returns whether the event may have changed what is due. */
  hear(event: ReplicaEvent, state: PlanState): boolean {
    if (event.type !== 'written') return event.type === 'loaded' && state !== this.basis?.state;
    const { projects, tasks } = event.rows;
    const touched = [...projects.map(({ id }) => id), ...(tasks.length > 0 ? event.moved.keys() : [])];
    for (const id of touched) this.digests.delete(id);
    return touched.length > 0;
  }

  async digest(plans: Plans, today: Day): Promise<DueDigest> {
    if (this.basis?.state !== plans.state || this.basis.today !== today) this.digests.clear();
    this.basis = { state: plans.state, today };
    const parts: DueDigest[] = [];
    for (const { id } of plans.state.projects()) {
      // The row as it is now: it may have changed while the projects before it were read.
      const project = plans.state.project(id);
      if (!project) continue;
      const reading = this.digests.get(id) ?? this.read(plans, project, today);
      this.digests.set(id, reading);
      reading.catch(() => this.digests.delete(id));
      parts.push(await reading);
    }
    return digestDue(today, [], parts);
  }

  private async read(plans: Plans, project: Project, today: Day): Promise<DueDigest> {
    let digest = digestDue(today, []);
    await readMyTasks(plans, project, (tasks) => {
      digest = digestDue(today, tasks, [digest]);
      return this.breathe();
    });
    return digest;
  }
}
