import { expect, test } from 'vitest';
import { readCode } from './read-code';

test.each([
  ['012', '012'],
  [' 0123 4567\n', '01234567'],
  ['012345678', '01234567'],
  ['０１２３４５６７', '01234567'],
  ['Sign-in code for 19990101@example.com: 01234567', '01234567'],
  ['Your code is 01234567. It works for 10 minutes.', '01234567'],
])('%j reads as %s', (text, code) => expect(readCode(text)).toBe(code));
