import { t } from '@lingui/core/macro';
import type { Project } from '@team-gantt/core/model/records';
import { useEffect, useRef, useState } from 'react';
import { Job, type Progress } from '@/components/job/job';
import { closePanel } from '@/data/panel';
import { requirePlan } from '@/data/plan';
import { useProjectPlan } from '@/data/project-plan';
import { describeRefusal } from '@/data/refusals';
import { replica, useUserId } from '@/data/replica';
import { lockedFeatures, nameProblem, type Destination } from './destination';
import { prepareImport } from './prepare-import';
import type { Review } from './review';
import { runSteps } from './run-steps';
import { useHeadStart } from './use-head-start';

/** The Import button's work. Closing the sheet calls off an import that has not been made yet. */
export function useImport(review: Review | undefined, destination: Destination, project: Project | undefined) {
  const userId = useUserId();
  const { tier, own } = useProjectPlan(project);
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<{ review: Review; destination: Destination; message: string } | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const owner = { id: project?.ownerId ?? userId, tier };
  const locked = review ? lockedFeatures(review, destination, replica.state, owner) : [];
  const problem = nameProblem(destination);
  const headStart = useHeadStart(problem || locked.length > 0 ? undefined : review, destination);

  async function run(): Promise<void> {
    if (!review || running.current) return;
    const fail = (message: string) => setFailure({ review, destination, message });
    if (problem) return fail(describeRefusal({ code: 'invalid', field: 'name', problem }));
    if (locked[0] && !own) return fail(describeRefusal({ code: 'plan', feature: locked[0] }));

    const { signal } = (running.current = new AbortController());
    try {
      // Asked for here, so that a large plan is not worked through once only to be refused.
      if (locked[0] && !(await requirePlan(locked[0]))) return;
      const [job, label] = [new Job(signal, setProgress), t`Importing…`];
      job.report(label, 0);
      const { projectId } = destination;
      if (projectId && !(await replica.load([projectId]))) return fail(describeRefusal({ code: 'missing' }));
      const make = await runSteps(job, label, headStart?.() ?? prepareImport(review, destination));
      const refusal = make();
      if (refusal) fail(describeRefusal(refusal));
      else closePanel();
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  const stillApplies = failure?.review === review && failure?.destination === destination;
  const error = stillApplies ? failure.message : null;
  return { locked, own, progress, error, start: () => void run(), cancel: () => running.current?.abort() };
}
