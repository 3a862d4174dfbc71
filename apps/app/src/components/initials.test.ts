import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test.each([
  ['Mia van der Kamp', 'MK'],
  ['M. K.', 'MK'],
  ['jo', 'J'],
  ['ada.smith@example.com', 'AS'],
  ['E\u0301mile (Zola)', 'E\u0301Z'],
  ['山田 太郎', '山太'],
  ['🦊', '🦊'],
  [' ', ''],
])('%s is %s', (name, initials) => expect(initialsOf(name)).toBe(initials));
