import type { ReactNode } from 'react';

/** A browser scrolls the focused field clear of the keyboard by itself. */
export const KeyboardSpace = ({ children }: { children: ReactNode }): ReactNode => children;
