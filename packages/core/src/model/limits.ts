/** Past any of these comes a refusal that names it. The supported years are in `day.ts`. */
export const LIMITS = {
  displayName: 80,
  projectName: 80,
  taskTitle: 500,
  description: 20_000,
  tasksPerProject: 100_000,
  parentDepth: 32,
  importBytes: 100 * 1024 * 1024,
} as const;
