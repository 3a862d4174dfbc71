import type { Member } from '../../model/records';
import { mapInSteps, type Steps } from '../../model/steps';
import { fold } from '../table/cell-text';
import type { Person, Plan } from './plan';
import { WarningLog, type PlanWarning } from './warnings';

/** Someone to whom the destination's tasks can be assigned. */
export type Assignable = Pick<Member, 'name' | 'email'> & { userId: string };

export interface Assignment {
  /** For each task. */
  assigneeIds: (string | null)[];
  warnings: PlanWarning[];
}

/** Han, kana and Hangul, in which a name is often written without its space. */
const UNSPACED = /^[\u3040-\u9fff\uac00-\ud7a3]/;

/** "Doe, Jane" is Jane Doe, and 山田 太郎 is 山田太郎. */
function keyOf(text: string): string {
  const folded = fold(text);
  if (folded.includes('@')) return folded;
  const words = folded.split(/[\s,]+/);
  return (UNSPACED.test(folded) ? words : words.sort()).join('');
}

/** A name that two members share is nobody's. */
function indexOf(members: readonly Assignable[]): Map<string, string | null> {
  const index = new Map<string, string | null>();
  for (const { userId, name } of members) index.set(keyOf(name), index.has(keyOf(name)) ? null : userId);
  for (const { userId, email } of members) index.set(keyOf(email), userId);
  index.delete('');
  return index;
}

/** MS Project writes how much of a person a task gets, as in `Mia[50%]`. */
const UNITS = /\[[^\]]{0,20}\]/g;
const BRACKETED_ADDRESS = /^[^<]*<([^<>@]*@[^<>@]*)>$/;

const listIn = (text: string) => text.split(/[;,\n、；，]/).map((part) => part.trim());

/** Gives each task the first of its people who is a member, by address or else by name. */
export function* assign({ tasks }: Plan, members: readonly Assignable[]): Steps<Assignment> {
  const index = indexOf(members);
  const find = (text: string) => index.get(keyOf(BRACKETED_ADDRESS.exec(text)?.[1] ?? text)) ?? null;

  function identify({ name, email }: Person): { label: string; userId: string | null }[] {
    const bare = name.replace(UNITS, '').trim();
    // A name may have a comma in it, so the whole is tried before its parts.
    const whole = find(email) ?? find(name) ?? find(bare);
    if (whole) return [{ label: bare || email, userId: whole }];
    const emails = listIn(email);
    return (bare ? listIn(bare) : emails).flatMap((label, at) =>
      label ? { label, userId: find(emails[at] ?? '') ?? find(label) } : [],
    );
  }

  const warnings = new WarningLog();
  const strangers = new Set<string>();
  const known = new Map<string, ReturnType<typeof identify>>();
  const assigneeIds = yield* mapInSteps(tasks, ({ row, title, people }) => {
    let assigneeId: string | null = null;
    let shared = false;
    for (const person of people) {
      const key = `${person.name}\0${person.email}`;
      if (!known.has(key)) known.set(key, identify(person));
      for (const { label, userId } of known.get(key)!) {
        if (!userId && strangers.size < strangers.add(label).size) warnings.add('unknown_assignee', row, label);
        assigneeId ??= userId;
        shared ||= userId !== null && userId !== assigneeId;
      }
    }
    if (shared) warnings.add('several_assignees', row, title);
    return assigneeId;
  });
  return { assigneeIds, warnings: warnings.list() };
}
