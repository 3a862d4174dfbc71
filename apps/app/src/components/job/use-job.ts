import { t } from '@lingui/core/macro';
import type { Feature } from '@team-gantt/core/rules/plans';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { requirePlan } from '@/data/plan';
import { useOpenAccount } from '@/data/replica';
import { Job, type Progress } from './job';
import { describeFailure } from './wording';

export interface JobState {
  /** Null while nothing runs. */
  progress: Progress | null;
  error: string | null;
}

const IDLE: JobState = { progress: null, error: null };

/** Runs one job at a time, once the plan has the feature. Closing the screen or a change of account cancels it. */
export function useJob(feature: Feature) {
  // React's own state would wait: scrypt yields with a priority above its scheduler's.
  const [store] = useState(() => createStore(() => IDLE));
  const state = useStore(store);
  const running = useRef<AbortController>(null);

  const cancel = useCallback(() => {
    running.current?.abort();
    running.current = null;
    store.setState(IDLE);
  }, [store]);
  useEffect(() => {
    const stopWatching = useOpenAccount.subscribe(cancel);
    return () => {
      stopWatching();
      cancel();
    };
  }, [cancel]);

  /** `onDone` is not called for a job that failed or was cancelled. */
  async function run<T>(work: (job: Job) => Promise<T>, onDone: (result: T) => void): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const job = new Job(signal, (progress) => store.setState({ progress, error: null }));
    let error: string | null = null;
    try {
      if (await requirePlan(feature)) {
        job.report(t`Getting ready…`);
        const result = await work(job);
        if (!signal.aborted) onDone(result);
      }
    } catch (failure) {
      error = describeFailure(failure);
    }
    if (signal.aborted) return;
    running.current = null;
    store.setState({ progress: null, error });
  }

  return { ...state, run, cancel };
}
