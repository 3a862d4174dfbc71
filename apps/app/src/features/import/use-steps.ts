import type { Steps } from '@team-gantt/core/model/steps';
import { useEffect, useState } from 'react';
import { Job, type Progress } from '@/components/job/job';
import { runSteps } from './run-steps';

/** The result of the work, done again whenever `work` is another. The last result stays until the next is there. */
export function useSteps<T>(label: string, work: () => Steps<T>) {
  const [result, setResult] = useState<{ work: typeof work; value: T } | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);

  useEffect(() => {
    const running = new AbortController();
    void (async () => {
      try {
        setResult({ work, value: await runSteps(new Job(running.signal, setProgress), label, work()) });
      } catch (error) {
        if (!running.signal.aborted) throw error;
      }
    })();
    return () => running.abort();
  }, [label, work]);

  const busy = result?.work !== work;
  return { value: result?.value, progress: busy ? (progress ?? { label, percent: null }) : null };
}
