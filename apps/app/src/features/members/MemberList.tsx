import { useLingui } from '@lingui/react/macro';
import type { Member, Project } from '@team-gantt/core/model/records';
import { isOwner } from '@team-gantt/core/rules/access';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { describeInviteError } from '@/data/invite-errors';
import type { Session } from '@/data/session';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/IconButton';
import { ListSection } from '@/ui/ListRow';
import { CONTROL } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { invite } from './invite';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { StatusChip } from './StatusChip';

const ORDER = ['accepted', 'invited', 'declined', 'left'];
const rank = ({ role, status }: Member) => (role === 'owner' ? -1 : ORDER.indexOf(status));

/** A project has no members until it has reached the server. */
function peopleOf({ members }: Project, { userId, displayName, email }: Session): Member[] {
  if (members.length === 0)
    return [{ id: userId, userId, name: displayName, email, role: 'owner', status: 'accepted' }];
  // Someone who has not joined is known only by their address.
  const named = members.map((member) => ({ ...member, name: member.name || member.email }));
  return named.sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name));
}

export function MemberList({ project, session }: { project: Project; session: Session }) {
  const { t } = useLingui();
  const [removing, setRemoving] = useState<Member | null>(null);
  const { error, run } = useAction(describeInviteError);
  const manages = isOwner(project, session.userId);

  function renderAction(member: Member) {
    const { name, email, role, status } = member;
    if (role === 'owner') return null;
    if (status === 'declined' || status === 'left') {
      const again = () => run(member.id, () => invite(project.id, { email }));
      return <IconButton small icon={RotateCw} label={t`Invite ${name} again`} onPress={again} />;
    }
    const label = status === 'invited' ? t`Withdraw the invite to ${name}` : t`Remove ${name}`;
    return <IconButton small icon={X} label={label} onPress={() => setRemoving(member)} />;
  }

  return (
    <ListSection title={t`People`}>
      {error && <Banner inset tone="error" message={error} />}
      <View role="list" aria-label={t`People`}>
        {peopleOf(project, session).map((member) => {
          const { id, userId, name, email } = member;
          return (
            <View key={id} role="listitem" style={styles.row}>
              <Avatar name={name} size={32} />
              <View style={styles.words}>
                <Text numberOfLines={2}>{userId === session.userId ? t`${name} (you)` : name}</Text>
                {email !== name && (
                  <Text variant="caption" tone="muted" numberOfLines={1}>
                    {email}
                  </Text>
                )}
              </View>
              <StatusChip member={member} />
              {manages && <View style={styles.action}>{renderAction(member)}</View>}
            </View>
          );
        })}
      </View>
      {removing && <RemoveMemberDialog projectId={project.id} member={removing} onClose={() => setRemoving(null)} />}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, paddingVertical: 4 },
  action: { width: CONTROL, marginStart: -8, marginEnd: -10 },
});
