import { create } from 'zustand';

interface NoticeAction {
  label: string;
  run: () => void;
}

export interface Notice {
  text: string;
  action?: NoticeAction;
  /** A next step, shown before the action. */
  offer?: NoticeAction;
}

/** The toast on show. A new one replaces it. */
export const useNotice = create<Notice | null>(() => null);

export const notify = (notice: Notice | null): void => useNotice.setState(notice, true);
