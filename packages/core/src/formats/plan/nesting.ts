export type Parents = (number | null)[];

/** Each task goes under the last one above it whose depth is less by `step` or more. */
export function parentsByDepth(depths: number[], step = 1): Parents {
  const open: number[] = [];
  return depths.map((depth, task) => {
    while (open.length > 0 && depths[open.at(-1)!]! > depth - step) open.pop();
    const parent = open.at(-1) ?? null;
    open.push(task);
    return parent;
  });
}
