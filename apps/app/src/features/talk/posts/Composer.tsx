import { useLingui } from '@lingui/react/macro';
import { LIMITS } from '@team-gantt/core/model/limits';
import { BLANK_POST, type PostFields } from '@team-gantt/core/model/posts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { AttachButton } from '@/components/attachments/AttachButton';
import { AttachmentDropZone } from '@/components/attachments/AttachmentDropZone';
import { DraftAttachments } from '@/components/attachments/DraftAttachments';
import { useAttachmentDraft } from '@/components/attachments/use-attachment-draft';
import { sendAttachments } from '@/data/attachments/send';
import { requirePlan } from '@/data/plan';
import { describeProblem } from '@/data/refusals';
import { IconButton } from '@/ui/IconButton';
import { Input } from '@/ui/Input';
import { isImeKey, webProps, type KeyEvent } from '@/ui/keys';
import { FieldError } from '@/ui/Labelled';
import { CONTROL, IS_TOUCH, TYPE } from '@/ui/metrics';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { draftOf, editDraft, isBlank, useDraft } from './drafts';
import { describeChatFailure } from './wording';

/** `problem` is left out when the user has been told already, as by the Paywall. */
export type SendOutcome = { sent: true } | { sent: false; problem?: string };

interface ComposerProps {
  /** The conversation's or the task's id. */
  threadId: string;
  projectId: string;
  label: string;
  autoFocus?: boolean;
  onSend: (post: PostFields) => Promise<SendOutcome>;
  /** The thread above it, where files can be dropped too. */
  children: ReactNode;
}

export function Composer({ threadId, projectId, label, autoFocus, onSend, children }: ComposerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const draft = useDraft(threadId);
  const files = useAttachmentDraft(projectId, draft.attachments, (change) =>
    editDraft(threadId, { attachments: change(draftOf(threadId).attachments) }),
  );
  const input = useRef<TextInput>(null);
  const [problem, setProblem] = useState<string>();

  // Phones grow the box by themselves.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const box = input.current as unknown as HTMLTextAreaElement;
    box.style.height = 'auto';
    box.style.height = `${box.scrollHeight}px`;
  });

  // A browser would put the caret before a draft.
  useEffect(() => {
    if (Platform.OS === 'web') (input.current as unknown as HTMLTextAreaElement).setSelectionRange(-1, -1);
  }, []);

  async function deliver(post: PostFields): Promise<SendOutcome> {
    if (post.attachments.length > 0 && !(await requirePlan('attachments'))) return { sent: false };
    return sendAttachments(projectId, post.attachments).then(
      () => onSend(post),
      () => ({ sent: false, problem: describeChatFailure('failed') }),
    );
  }

  async function send() {
    const post = draftOf(threadId);
    if (isBlank(post) || files.preparing > 0) return;
    if (Array.from(post.body.trim()).length > LIMITS.post) return setProblem(describeProblem('body', 'too_long'));
    // Emptied first, so that the next words can be typed at once, and a second press sends nothing.
    editDraft(threadId, BLANK_POST);
    const outcome = await deliver({ ...post, body: post.body.trim() });
    setProblem(outcome.sent ? undefined : outcome.problem);
    if (outcome.sent) return files.dismissProblems();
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
    <AttachmentDropZone draft={files} style={styles.zone}>
      {children}
      <View style={styles.composer}>
        {problem && <FieldError>{problem}</FieldError>}
        <DraftAttachments draft={files} />
        <View style={styles.row}>
          <AttachButton draft={files} />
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
            disabled={isBlank(draft) || files.preparing > 0}
            // Keeping the focus in the box keeps a phone's keyboard up.
            {...webProps({ onMouseDown: (event: MouseEvent) => event.preventDefault() })}
            onPress={send}
            style={styles.send}
          />
        </View>
      </View>
    </AttachmentDropZone>
  );
}

const useStyles = makeStyles(({ color }) => ({
  zone: { flex: 1 },
  composer: { gap: 4, padding: 12, paddingTop: 10 },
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
