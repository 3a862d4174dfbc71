import { useLingui } from '@lingui/react/macro';
import type { PendingInvite } from '@team-gantt/core/api/invites';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';

export type Answer = 'accept' | 'decline';

interface InviteCardProps {
  invite: PendingInvite;
  /** The answer that is on its way. */
  busy: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

export function InviteCard({ invite: { projectName, inviter }, busy, onAnswer }: InviteCardProps) {
  const { t } = useLingui();
  const styles = useStyles();
  // Anyone can take any name, so the address is shown too.
  const { name, email } = inviter;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.about}>
        <Avatar name={name} size={40} />
        <View style={styles.words}>
          <Text variant="strong">{projectName}</Text>
          <Text variant="caption" tone="muted">{t`From ${name} · ${email}`}</Text>
        </View>
      </View>
      <View style={styles.answers}>
        <Button
          label={t`Decline`}
          aria-label={t`Decline the invite to ${projectName}`}
          busy={busy === 'decline'}
          onPress={() => onAnswer('decline')}
          style={styles.answer}
        />
        <Button
          variant="primary"
          label={t`Accept`}
          aria-label={t`Accept the invite to ${projectName}`}
          busy={busy === 'accept'}
          onPress={() => onAnswer('accept')}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderColor: color.line,
  },
  about: { flexGrow: 100, flexShrink: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
  answers: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  answer: { flexGrow: 1 },
}));
