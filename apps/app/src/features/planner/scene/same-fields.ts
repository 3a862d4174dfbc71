/** For two objects of one shape. It runs many times a frame, where zustand's `shallow` would build two maps each time. */
export function sameFields<T extends object>(
  a: T | null | undefined,
  b: T | null,
  ignored?: readonly (keyof T)[],
): boolean {
  if (!a || !b) return a === b;
  for (const name in b) if (a[name] !== b[name] && !ignored?.includes(name)) return false;
  return true;
}
