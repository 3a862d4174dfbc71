import type { Plan } from '@team-gantt/core/formats/plan/plan';
import { useEffect, useRef, useState } from 'react';
import { closePanel } from '@/data/panel';
import { requirePlan } from '@/data/plan';
import { useProjectPlan } from '@/data/project-plan';
import { describeRefusal } from '@/data/refusals';
import { replica, useReplica, useUserId } from '@/data/replica';
import { lockedFeatures, nameProblem, type Destination } from './destination';
import { runImport } from './run-import';

/** The Import button's work. Closing the sheet calls off an import that has not been made yet. */
export function useImport(plan: Plan | undefined, destination: Destination) {
  const userId = useUserId();
  const project = useReplica((state) => (destination.projectId ? state.project(destination.projectId) : undefined));
  const { tier, own } = useProjectPlan(project);
  const running = useRef<AbortController>(null);
  const [importing, setImporting] = useState(false);
  const [failure, setFailure] = useState<{ plan: Plan; destination: Destination; message: string } | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const locked = plan ? lockedFeatures(plan, destination, replica.state, { id: project?.ownerId ?? userId, tier }) : [];

  async function run(): Promise<void> {
    if (!plan || running.current) return;
    const fail = (message: string) => setFailure({ plan, destination, message });
    const problem = nameProblem(destination);
    if (problem) return fail(describeRefusal({ code: 'invalid', field: 'name', problem }));
    if (locked[0] && !own) return fail(describeRefusal({ code: 'plan', feature: locked[0] }));

    const { signal } = (running.current = new AbortController());
    try {
      // Asked for here, so that a large plan is not worked through once only to be refused.
      if (locked[0] && !(await requirePlan(locked[0]))) return;
      setImporting(true);
      const refusal = await runImport(plan, destination, signal);
      if (refusal) fail(describeRefusal(refusal));
      else if (!signal.aborted) closePanel();
    } finally {
      running.current = null;
      setImporting(false);
    }
  }

  const stillApplies = failure?.plan === plan && failure?.destination === destination;
  return { locked, own, importing, error: stillApplies ? failure.message : null, start: () => void run() };
}
