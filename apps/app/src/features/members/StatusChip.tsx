import { useLingui } from '@lingui/react/macro';
import type { Member } from '@team-gantt/core/model/records';
import { Tag } from '@/ui/Tag';

const TONES = { invited: 'due', accepted: 'accent', declined: 'late', left: 'muted' } as const;

export function StatusChip({ member: { role, status } }: { member: Member }) {
  const { t } = useLingui();
  if (role === 'owner') return <Tag label={t`Owner`} tone="muted" />;
  const names = {
    invited: t`Invited`,
    accepted: t`Accepted`,
    declined: t`Declined`,
    left: t({ message: 'Left', context: 'membership' }),
  };
  return <Tag label={names[status]} tone={TONES[status]} />;
}
