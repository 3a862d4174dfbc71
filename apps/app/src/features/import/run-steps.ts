import type { Steps } from '@team-gantt/core/model/steps';
import type { Job } from '@/components/job/job';

/** Does the work with pauses for the screen, and reports how far it is. Rejects once the job is cancelled. */
export async function runSteps<T>(job: Job, label: string, steps: Steps<T>): Promise<T> {
  let done = 0;
  for (;;) {
    job.check();
    const step = steps.next();
    if (step.done) return step.value;
    done = Math.max(done, step.value);
    job.report(label, done);
    await job.pause();
  }
}
