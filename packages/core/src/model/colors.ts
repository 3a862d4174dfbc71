/** Red is left out: it means late. Each theme has its own shade of these. */
export const PROJECT_COLORS = ['blue', 'green', 'purple', 'amber', 'cyan', 'pink', 'lime', 'slate'] as const;

export type ProjectColor = (typeof PROJECT_COLORS)[number];
