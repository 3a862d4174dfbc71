import { CODE_DIGITS } from '@team-gantt/core/api/account';
import { plainDigits } from '@/i18n/digits';

const WHOLE_CODE = new RegExp(`(?<![\\w.])\\d{${CODE_DIGITS}}(?![\\w@])`);

/** The digits of a code, also when it is pasted in groups or with the sentence around it. */
export function readCode(text: string): string {
  const plain = plainDigits(text);
  return WHOLE_CODE.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(0, CODE_DIGITS);
}
