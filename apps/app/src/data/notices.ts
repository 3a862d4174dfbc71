import { create } from 'zustand';

export interface Notice {
  text: string;
  tone?: 'error';
  action?: { label: string; run: () => void };
}

/** The toast on show. A new one replaces it. */
export const useNotice = create<Notice | null>(() => null);

export const notify = (notice: Notice | null): void => useNotice.setState(notice, true);
