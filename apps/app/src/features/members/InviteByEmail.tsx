import { useLingui } from '@lingui/react/macro';
import { emailAddress } from '@team-gantt/core/api/account';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeInviteError } from '@/data/invite-errors';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { Explained, useAction } from '@/ui/use-action';
import { invite } from './invite';

export function InviteByEmail({ projectId }: { projectId: string }) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [invited, setInvited] = useState<string | null>(null);
  const { busy, error, clear, run } = useAction(describeInviteError);

  async function send() {
    const email = emailAddress.safeParse(text).data;
    if (!email) throw new Explained(t`Enter an email address like name@example.com.`);
    if (!(await invite(projectId, { email }))) return;
    // The next address may be half typed by now.
    setText((now) => (now === text ? '' : now));
    setInvited(email);
  }
  const submit = () => run('invite', send);

  return (
    <View style={styles.group}>
      <Field
        label={t`Invite by email`}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        blurOnSubmit={false}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          clear();
          setInvited(null);
        }}
        onSubmitEditing={submit}
        beside={
          <Button
            variant="primary"
            label={t({ message: 'Invite', comment: 'Button' })}
            busy={busy !== null}
            onPress={submit}
          />
        }
      />
      {invited && !error && (
        <Text role="status" aria-live="polite" variant="caption" tone="muted">
          {t`${invited} will find the invite under Invites after signing in.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
