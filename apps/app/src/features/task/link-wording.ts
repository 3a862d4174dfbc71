import { plural, t } from '@lingui/core/macro';
import type { LinkFields, LinkType } from '@team-gantt/core/model/schemas';
import { typeOf } from '@team-gantt/core/rules/link-rules';
import { joinFacts } from '@/i18n/facts';

export const linkTypeWords = (): Record<LinkType, { name: string; meaning: string }> => ({
  FS: { name: t`Finish to start`, meaning: t`This task starts after that one ends.` },
  SS: { name: t`Start to start`, meaning: t`This task starts once that one has started.` },
  FF: { name: t`Finish to finish`, meaning: t`This task ends once that one has ended.` },
  SF: { name: t`Start to finish`, meaning: t`This task ends once that one has started.` },
});

/** Empty for the usual link: finish to start, without lag. */
export function describeLink(link: LinkFields): string {
  const { lag = 0 } = link;
  const parts: string[] = [];
  if (typeOf(link) !== 'FS') parts.push(linkTypeWords()[typeOf(link)].name);
  if (lag > 0) parts.push(plural(lag, { one: '+# day', other: '+# days' }));
  if (lag < 0) parts.push(plural(-lag, { one: '−# day', other: '−# days' }));
  return joinFacts(parts);
}
