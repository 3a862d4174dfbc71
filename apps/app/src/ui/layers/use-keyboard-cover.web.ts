import type * as Native from './use-keyboard-cover';

/** A browser resizes or scrolls the page for its keyboard by itself. */
export const useKeyboardCover: typeof Native.useKeyboardCover = () => 0;
