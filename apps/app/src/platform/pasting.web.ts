import type * as native from './pasting';

/** Rejects when the browser does not allow it, and on plain HTTP. */
export const readClipboard: typeof native.readClipboard = async () => navigator.clipboard.readText();

export const watchPastes: typeof native.watchPastes = (onPaste) => {
  const listener = (event: ClipboardEvent) => {
    const inField = event.target instanceof Element && event.target.closest('input, textarea, [contenteditable]');
    const text = event.clipboardData?.getData('text/plain');
    if (text && !inField) onPaste(text);
  };
  document.addEventListener('paste', listener);
  return () => document.removeEventListener('paste', listener);
};
