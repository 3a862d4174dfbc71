import { useLingui } from '@lingui/react/macro';
import { emailAddress } from '@team-gantt/core/api/account';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInviteCall } from '@/data/use-invite-call';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/Input';
import { Labelled } from '@/ui/Labelled';
import { Text } from '@/ui/Text';
import { invite } from './invite';

export function InviteByEmail({ projectId }: { projectId: string }) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [invited, setInvited] = useState<string | null>(null);
  const { busy, error, setError, run } = useInviteCall();

  async function send() {
    const email = emailAddress.safeParse(text).data;
    if (!email) return setError(t`Enter an email address like name@example.com.`);
    if (!(await invite(projectId, { email }))) return;
    // The next address may be half typed by now.
    setText((now) => (now === text ? '' : now));
    setInvited(email);
  }
  const submit = () => run('invite', send);

  const label = t`Invite by email`;
  return (
    <Labelled label={label} error={error}>
      <View style={styles.row}>
        <Input
          label={label}
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          blurOnSubmit={false}
          invalid={Boolean(error)}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
            setInvited(null);
          }}
          onSubmitEditing={submit}
          boxStyle={styles.box}
        />
        <Button
          variant="primary"
          label={t({ message: 'Invite', comment: 'Button' })}
          busy={busy !== null}
          onPress={submit}
        />
      </View>
      {invited && !error && (
        <Text role="status" aria-live="polite" variant="caption" tone="muted">
          {t`${invited} will find the invite under Invites after signing in.`}
        </Text>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, box: { flex: 1 } });
