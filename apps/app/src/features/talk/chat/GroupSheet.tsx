import { useLingui } from '@lingui/react/macro';
import type { ShownConversation } from '@team-gantt/core/chat/shown';
import type { Project } from '@team-gantt/core/model/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { nameIn } from '@/data/people';
import { requirePlan } from '@/data/plan';
import { Exit } from '@/ui/arrows';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { act, tryAction } from './act';
import { peopleIn, PeoplePicker } from './PeoplePicker';

interface GroupSheetProps {
  conversation: ShownConversation;
  project: Project;
  onLeft: () => void;
  onClose: () => void;
}

export function GroupSheet({
  conversation: { id, name: savedName, memberIds },
  project,
  onLeft,
  onClose,
}: GroupSheetProps) {
  const { t } = useLingui();
  const [name, setName] = useState<string>();
  const [picked, setPicked] = useState<string[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const [leaving, setLeaving] = useState(false);
  const members = memberIds
    .map((userId) => ({ userId, title: nameIn(project, userId) }))
    .sort((a, b) => a.title.localeCompare(b.title));
  const others = peopleIn(project, memberIds);

  async function save() {
    if ((name !== undefined || picked.length > 0) && !(await requirePlan('chat'))) return;
    const failure =
      (name !== undefined && (await tryAction(id, { name: 'rename', args: { name: name.trim() } }))) ||
      (picked.length > 0 && (await tryAction(id, { name: 'addMembers', args: { memberIds: picked } })));
    if (failure) setProblem(failure);
    else onClose();
  }

  const footer = (
    <>
      <Button
        variant="danger"
        icon={Exit}
        label={t`Leave group`}
        onPress={() => setLeaving(true)}
        style={styles.leave}
      />
      <Button variant="primary" label={t`Save`} onPress={save} />
    </>
  );
  return (
    <>
      <Sheet title={t`Group details`} footer={footer} onClose={onClose}>
        <Field
          label={t`Group name (optional)`}
          value={name ?? savedName}
          error={problem ?? undefined}
          onChangeText={setName}
          onSubmitEditing={save}
        />
        <ListSection title={t`Members`}>
          {members.map(({ userId, title }) => (
            <ListRow key={userId} title={title} leading={<Avatar name={title} size={32} />} />
          ))}
        </ListSection>
        {others.length > 0 && (
          <PeoplePicker
            label={t`Add people, who will see the earlier messages too`}
            people={others}
            picked={picked}
            onChange={setPicked}
          />
        )}
      </Sheet>
      {leaving && (
        <Dialog
          danger
          title={t`Leave this group?`}
          message={t`Your messages stay. You can read the chat again only if a member adds you back.`}
          confirmLabel={t`Leave`}
          onCancel={() => setLeaving(false)}
          onConfirm={() => void act(id, { name: 'leave', args: {} }).then((left) => left && onLeft())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ leave: { marginStart: -8, marginEnd: 'auto' } });
