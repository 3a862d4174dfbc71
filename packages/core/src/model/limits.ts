/** Past any of these comes a refusal that names it. The supported years are in `day.ts`. */
export const LIMITS = {
  displayName: 80,
  projectName: 80,
  taskTitle: 500,
  description: 20_000,
  /** A comment or a message. */
  post: 20_000,
  fileName: 255,
  attachmentBytes: 20 * 1024 * 1024,
  attachmentsPerPost: 10,
  chatName: 80,
  /** Who may be added to a group at once. */
  chatMembers: 1000,
  lagDays: 9999,
  tasksPerProject: 100_000,
  parentDepth: 32,
  importBytes: 100 * 1024 * 1024,
} as const;
