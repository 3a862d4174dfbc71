import { useLingui } from '@lingui/react/macro';
import { LIMITS } from '@team-gantt/core/model/limits';
import { BLANK_POST, type PostFields } from '@team-gantt/core/model/posts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { i18n } from '@/i18n/setup';
import { IconButton } from '@/ui/IconButton';
import { Input } from '@/ui/Input';
import { isImeKey, webProps, type KeyEvent } from '@/ui/keys';
import { FieldError } from '@/ui/Labelled';
import { CONTROL, IS_TOUCH, TYPE } from '@/ui/metrics';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { draftOf, editDraft, isBlank, useDraft } from './drafts';

/** `problem` is left out when the user has been told already, as by the Paywall. */
export type SendOutcome = { sent: true } | { sent: false; problem?: string };

interface ComposerProps {
  /** The conversation's or the task's id. */
  threadId: string;
  projectId: string;
  label: string;
  autoFocus?: boolean;
  onSend: (post: PostFields) => Promise<SendOutcome>;
}

export function Composer({ threadId, label, autoFocus, onSend }: ComposerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const draft = useDraft(threadId);
  const input = useRef<TextInput>(null);
  const [problem, setProblem] = useState<string>();

  // Phones grow the box by themselves.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const box = input.current as unknown as HTMLTextAreaElement;
    box.style.height = 'auto';
    box.style.height = `${box.scrollHeight}px`;
  });

  async function send() {
    const post = draftOf(threadId);
    if (isBlank(post)) return;
    const limit = i18n.number(LIMITS.post);
    if (Array.from(post.body.trim()).length > LIMITS.post) return setProblem(t`Use at most ${limit} characters.`);
    // Emptied first, so that the next words can be typed at once, and a second press sends nothing.
    editDraft(threadId, BLANK_POST);
    const outcome = await onSend({ ...post, body: post.body.trim() });
    setProblem(outcome.sent ? undefined : outcome.problem);
    if (outcome.sent) return;
    const since = draftOf(threadId);
    editDraft(threadId, { body: post.body + since.body, attachments: [...post.attachments, ...since.attachments] });
  }

  /** With a keyboard, Enter sends and Shift+Enter breaks the line. On a touch screen, Enter breaks it. */
  function onKeyPress(event: KeyEvent) {
    const { key, shiftKey, ctrlKey, metaKey } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isImeKey(event.nativeEvent) || (IS_TOUCH && !ctrlKey && !metaKey)) return;
    event.preventDefault();
    void send();
  }

  return (
    <View style={styles.composer}>
      {problem && <FieldError>{problem}</FieldError>}
      <View style={styles.row}>
        <Input
          ref={input}
          multiline
          label={label}
          placeholder={label}
          autoFocus={autoFocus}
          {...webProps({ rows: 1, onKeyPress })}
          value={draft.body}
          onChangeText={(body) => editDraft(threadId, { body })}
          boxStyle={styles.box}
          style={styles.text}
        />
        <IconButton
          filled
          icon={ArrowUp}
          tone="onAccent"
          label={t`Send`}
          disabled={isBlank(draft)}
          // Keeping the focus in the box keeps a phone's keyboard up.
          {...webProps({ onMouseDown: (event: MouseEvent) => event.preventDefault() })}
          onPress={send}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  composer: { gap: 8, padding: 12, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  box: { flex: 1, minHeight: CONTROL, borderRadius: CONTROL / 2 },
  text: {
    minHeight: CONTROL - 2,
    maxHeight: 160,
    paddingHorizontal: 14,
    paddingVertical: (CONTROL - 2 - TYPE.body.lineHeight) / 2,
  },
  send: { borderRadius: RADIUS.round, backgroundColor: color.accent },
}));
