// A tab holds a shared lock for the thread that it has in view, so that the others can ask, and a crash leaves nothing.
const PREFIX = 'team-gantt/thread/';

/** Absent over plain HTTP. */
const locks = navigator.locks as LockManager | undefined;

let onScreen: string | null = null;
let letGo = () => {};

const ownThreads = () => (onScreen && document.hasFocus() ? [onScreen] : []);

function hold(): void {
  letGo();
  const released = new Promise<void>((resolve) => (letGo = resolve));
  for (const thread of ownThreads()) void locks?.request(PREFIX + thread, { mode: 'shared' }, () => released);
}

addEventListener('focus', hold);
addEventListener('blur', hold);

export function setThreadOnScreen(thread: string | null): void {
  onScreen = thread;
  hold();
}

export async function threadsInView(): Promise<string[]> {
  const held = (await locks?.query())?.held ?? [];
  const threads = held.flatMap(({ name }) => (name?.startsWith(PREFIX) ? name.slice(PREFIX.length) : []));
  return [...new Set([...ownThreads(), ...threads])];
}
