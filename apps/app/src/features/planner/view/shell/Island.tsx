import type { ReactNode } from 'react';

/** Fills its parent. Only in a browser is it apart from the rest of the app. */
export const Island = ({ children }: { children: ReactNode }): ReactNode => children;
