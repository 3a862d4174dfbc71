import { deferredPart } from '@/ui/deferred';
import type * as Parts from './parts';

/** One of the parts that the first screen does without. */
export const onRequest = <Name extends keyof typeof Parts>(name: Name): (typeof Parts)[Name] =>
  deferredPart<typeof Parts, Name>(() => import('./parts'), name);
