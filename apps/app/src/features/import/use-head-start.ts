import { shared, type Steps } from '@team-gantt/core/model/steps';
import { useEffect, useMemo } from 'react';
import { Job } from '@/components/job/job';
import type { Destination } from './destination';
import { prepareImport, type MakeImport } from './prepare-import';
import type { Review } from './review';
import { runSteps } from './run-steps';

/** So that typing the project's name does not begin the work anew with each key. */
const QUIET_MS = 250;

/**
 * Prepares the import of a new project while the user reads the preview, and returns the rest of that work.
 * Give it a review only if nothing stands in the import's way.
 */
export function useHeadStart(review: Review | undefined, to: Destination): (() => Steps<MakeImport>) | undefined {
  const work = useMemo(
    () => (review && to.projectId === null ? shared(prepareImport(review, to)) : undefined),
    [review, to],
  );
  useEffect(() => {
    if (!work) return undefined;
    const running = new AbortController();
    const { signal } = running;
    const timer = setTimeout(() => {
      runSteps(new Job(signal, () => undefined), '', work()).catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    }, QUIET_MS);
    return () => {
      clearTimeout(timer);
      running.abort();
    };
  }, [work]);
  return work;
}
