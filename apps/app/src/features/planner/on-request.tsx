import { Suspense, type ComponentProps, type ComponentType } from 'react';
import { deferred } from '@/ui/deferred';
import type * as Parts from './parts';

/** One of the parts that the first screen does without. It shows nothing until it has come. */
export function onRequest<Name extends keyof typeof Parts>(name: Name): (typeof Parts)[Name] {
  const Part = deferred(async () => ({ default: (await import('./parts'))[name] as ComponentType<object> }));
  const Waiting = (props: ComponentProps<typeof Part>) => (
    <Suspense>
      <Part {...props} />
    </Suspense>
  );
  return Waiting as (typeof Parts)[Name];
}
