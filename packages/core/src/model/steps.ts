/** Long work that stops every few milliseconds, so that its caller can draw a frame. It yields its share done, 0 to 1. */
export type Steps<T> = Generator<number, T, void>;

const ITEMS_PER_STEP = 512;

/** Does all of the work at once. */
export function finish<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** The work as the part of a larger one that lies between two shares. */
export function* between<T>(from: number, to: number, steps: Steps<T>): Steps<T> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

export function* eachInSteps<T>(items: readonly T[], visit: (item: T, index: number) => void): Steps<void> {
  for (let at = 0; at < items.length; at += ITEMS_PER_STEP) {
    if (at > 0) yield at / items.length;
    const end = Math.min(items.length, at + ITEMS_PER_STEP);
    for (let index = at; index < end; index++) visit(items[index]!, index);
  }
}

export function* mapInSteps<T, R>(items: readonly T[], map: (item: T, index: number) => R): Steps<R[]> {
  const results: R[] = [];
  yield* eachInSteps(items, (item, index) => results.push(map(item, index)));
  return results;
}

/** Lets work that one caller has begun be taken up by another. Each gets the result, also once it is done. */
export function shared<T>(steps: Steps<T>): () => Steps<T> {
  let last: IteratorResult<number, T> | undefined;
  return function* () {
    while (!last?.done) if (!(last = steps.next()).done) yield last.value;
    return last.value;
  };
}
