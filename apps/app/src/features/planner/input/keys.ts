import { mirrorKey } from '@/ui/direction';
import { COMMANDS, type CommandName } from './commands';

interface KeyPress {
  key: string;
  /** Its place on the keyboard, such as `KeyZ`. */
  code?: string;
  shiftKey: boolean;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
}

/** A keyboard for another script has the Latin letters printed in their usual places. */
function keyOf({ key, code }: KeyPress): string {
  const latin = /[\u0370-\u0e7f]/.test(key) && code?.match(/^Key(.)$/)?.[1];
  return latin || mirrorKey(key);
}

function chordOf(press: KeyPress): string {
  const { shiftKey, altKey, ctrlKey, metaKey } = press;
  const key = keyOf(press);
  // Keyboards differ in which modifiers a symbol takes, and AltGr reads as Ctrl with Alt.
  const isSymbol = /^[^\p{L} ]$/u.test(key);
  if (isSymbol && !metaKey && (altKey || !ctrlKey)) return key;
  const name = key === ' ' ? 'Space' : key.length === 1 ? key.toUpperCase() : key;
  return [(ctrlKey || metaKey) && 'Mod', altKey && 'Alt', shiftKey && 'Shift', name].filter(Boolean).join('+');
}

export function commandFor(press: KeyPress): CommandName | undefined {
  const chord = chordOf(press);
  return (Object.keys(COMMANDS) as CommandName[]).find((name) => COMMANDS[name].keys.includes(chord));
}

const IS_APPLE = typeof navigator !== 'undefined' && /Mac|iPhone|iPad/.test(navigator.userAgent);

const KEY_CAPS: Record<string, string> = {
  Mod: IS_APPLE ? '⌘' : 'Ctrl',
  Alt: IS_APPLE ? '⌥' : 'Alt',
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Escape: 'Esc',
};

/** The keys to press for a command, as printed on them. */
export const keyCaps = (name: CommandName): string[] =>
  (COMMANDS[name].keys[0] ?? '').split(/\+(?=.)/).map((key) => KEY_CAPS[mirrorKey(key)] ?? key);

export const keyHint = (name: CommandName): string => keyCaps(name).join(' ');
