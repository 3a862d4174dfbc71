import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FREE_LIMITS, type Feature } from '@team-gantt/core/rules/plans';
import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '@/ui/Banner';

/** `own` is whether the destination follows the user's own plan. */
export function UnlockNotice({ locked, own }: { locked: Feature[]; own: boolean }) {
  const { t } = useLingui();
  if (locked.length === 0) return null;

  function reason(): string {
    const [parents, notes] = [locked.includes('parents'), locked.includes('descriptions')];
    if (parents && notes) return t`This file has subtasks and notes, which need Pro.`;
    if (parents) return t`This file has subtasks, which need Pro.`;
    if (notes) return t`This file has notes, which need Pro.`;
    if (!locked.includes('moreTasks')) return t`Another project needs the Starter Pack.`;
    return plural(FREE_LIMITS.tasks, {
      one: 'More than # task needs the Starter Pack.',
      other: 'More than # tasks need the Starter Pack.',
    });
  }

  const next = own
    ? t`Import takes you to the unlock, then brings in the whole plan.`
    : t`That project follows its owner’s plan. Ask them to upgrade, or import into one of your own.`;
  return <Banner inset icon={Lock} message={`${reason()} ${next}`} />;
}
