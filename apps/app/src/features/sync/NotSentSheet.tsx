import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ArgsOf, MutationName } from '@team-gantt/core/mutations/run';
import type { NotSent } from '@team-gantt/core/sync/commit';
import { commitToDiscard } from '@team-gantt/core/sync/receive';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { sendAttachments } from '@/data/attachments/send';
import { mutate } from '@/data/mutate';
import { replica, useReplica } from '@/data/replica';
import { copyText } from '@/platform/share';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { contentOf, describeOperation, describeReason, operationAsText } from './wording';

const SHOWN = 50;
const PREVIEW_LENGTH = 400;

const discard = (items: readonly NotSent[]) =>
  replica.record(() => commitToDiscard(items.map(({ operation }) => operation.id)));

/** Resolves to the item with a new reason, or to null once it is back in the outbox. */
async function retry(item: NotSent): Promise<NotSent | null> {
  const { name, args } = item.operation;
  const refusal = await mutate(name, args as ArgsOf<MutationName>);
  if (refusal) return item.refusal.code === 'not_member' && refusal.code === 'forbidden' ? item : { ...item, refusal };
  if (name === 'addComment') {
    const { projectId, attachments } = args as ArgsOf<'addComment'>;
    // What stopped the comment stopped its files too. One that cannot be queued keeps its own Retry.
    await sendAttachments(projectId, attachments).catch(() => undefined);
  }
  if (await replica.saved()) await discard([item]);
  return null;
}

function Item({ item, onDiscard }: { item: NotSent; onDiscard: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const [retried, setRetried] = useState<NotSent | null>(null);
  const [copied, setCopied] = useState(false);
  const title = describeOperation(item.operation);
  const content = useMemo(() => contentOf(item.operation).slice(0, PREVIEW_LENGTH), [item]);
  const reason = describeReason(retried ?? item);
  return (
    <View role="group" aria-label={title} style={styles.item}>
      <Text variant="strong" numberOfLines={3}>
        {title}
      </Text>
      {content !== '' && (
        <Text tone="muted" numberOfLines={3}>
          {content}
        </Text>
      )}
      <Text tone="late" aria-live="polite">
        {retried ? t`Still refused: ${reason}` : reason}
      </Text>
      <View style={styles.actions}>
        <Button variant="plain" label={t`Retry`} onPress={async () => setRetried(await retry(item))} />
        <Button
          variant="plain"
          label={copied ? t`Copied` : t`Copy`}
          onPress={async () => setCopied(await copyText(operationAsText(item.operation)))}
        />
        <Button variant="danger" label={t`Discard`} onPress={onDiscard} />
      </View>
    </View>
  );
}

export default function NotSentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const items = useReplica(() => replica.notSent);
  const [discarding, setDiscarding] = useState<readonly NotSent[] | null>(null);
  const hidden = items.length - SHOWN;

  // In order, since later edits may build on earlier ones.
  async function retryAll() {
    for (const item of items) if ((await retry(item))?.refusal.code === 'plan') return;
  }
  const footer = items.length > 1 && (
    <>
      <Button variant="danger" label={t`Discard all`} onPress={() => setDiscarding(items)} />
      <Button variant="primary" label={t`Retry all`} onPress={retryAll} />
    </>
  );
  return (
    <Sheet title={t`Not sent`} onClose={onClose} footer={footer}>
      {items.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title={t`Nothing is left here`}
          message={t`Edits that the server refuses are kept in this list.`}
        />
      ) : (
        <Text tone="muted">{t`The server refused these edits, so they are not in the plan. They stay on this device until you discard them.`}</Text>
      )}
      {items.slice(0, SHOWN).map((item) => (
        <Item key={item.operation.id} item={item} onDiscard={() => setDiscarding([item])} />
      ))}
      {hidden > 0 && <Text tone="muted">{plural(hidden, { one: '# more', other: '# more' })}</Text>}
      {discarding && (
        <Dialog
          title={discarding.length > 1 ? t`Discard all these edits?` : t`Discard this edit?`}
          message={t`This cannot be undone.`}
          confirmLabel={t`Discard`}
          danger
          onConfirm={() => void discard(discarding).then(() => setDiscarding(null))}
          onCancel={() => setDiscarding(null)}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  item: { gap: 2, paddingTop: 12, borderTopWidth: 1, borderColor: color.line },
  actions: { flexDirection: 'row', marginStart: -8 },
}));
