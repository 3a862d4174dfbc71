import { create } from 'zustand';

/** What is open over or beside the Planner. */
export type Panel =
  | { kind: 'task'; projectId: string; taskId: string; tab?: 'comments' }
  | { kind: 'newTask'; projectId: string }
  | { kind: 'project'; projectId: string }
  | { kind: 'newProject' }
  | { kind: 'archived' }
  | { kind: 'import' };

export const usePanel = create<Panel | null>(() => null);

type LeaveGuard = () => Promise<boolean>;

let guard: LeaveGuard | null = null;

/** Lets a form with unsaved changes ask before it is closed or replaced. Returns how to remove the guard. */
export function guardPanel(mayLeave: LeaveGuard): () => void {
  guard = mayLeave;
  return () => {
    if (guard === mayLeave) guard = null;
  };
}

/** Opens a panel, or closes it with null, if the open one agrees. */
export async function showPanel(panel: Panel | null): Promise<void> {
  const open = usePanel.getState();
  if (JSON.stringify(panel) === JSON.stringify(open)) return;
  const keepsForm = panel?.kind === 'task' && open?.kind === 'task' && panel.taskId === open.taskId;
  if (keepsForm || !guard || (await guard())) usePanel.setState(panel, true);
}

/** Closes the panel without asking, as after a save. */
export const closePanel = (): void => usePanel.setState(null, true);
