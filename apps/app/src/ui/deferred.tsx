import { lazy, Suspense, type ComponentType, type FunctionComponent } from 'react';
import { Platform } from 'react-native';

const AFTER_START_MS = 600;

const preloads = new Set<() => Promise<unknown>>();

/** Fetches all deferred parts now. Resolves when none is under way, whether or not they came. */
export async function fetchDeferred(): Promise<void> {
  await Promise.allSettled([...preloads].map(async (load) => load()));
}

/** In a browser, fetches a part of the app soon after the start. A failure is left to whoever next needs that part. */
export function preloadSoon(load: () => Promise<unknown>): void {
  preloads.add(load);
  if (Platform.OS === 'web') setTimeout(() => void load().catch(() => undefined), AFTER_START_MS);
}

/**
 * A component that is left out of the first script, to render under `Suspense`. A browser fetches it soon after the
 * start, so that it opens without a pause, and also if the network has gone before any service worker could keep it.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): FunctionComponent<Props> {
  type Module = Awaited<ReturnType<typeof load>>;
  let loaded: Module | undefined;
  preloadSoon(async () => (loaded = await load()));

  // Any real promise would suspend, and React then holds the content back for 300 ms.
  const atOnce = (module: Module) =>
    // oxlint-disable-next-line unicorn/no-thenable
    ({ then: (resolve: (value: Module) => void) => resolve(module) }) as Promise<Module>;
  return lazy(() => (loaded ? atOnce(loaded) : load()));
}

/** As `deferred`, for one of the components that share a chunk. It shows nothing until it has come. */
export function deferredPart<Parts extends Record<Name, object>, Name extends keyof Parts>(
  load: () => Promise<Parts>,
  name: Name,
): Parts[Name] {
  const Part = deferred(async () => ({ default: (await load())[name] as FunctionComponent<object> }));
  const Waiting: object = (props: object) => (
    <Suspense>
      <Part {...props} />
    </Suspense>
  );
  return Waiting as Parts[Name];
}
