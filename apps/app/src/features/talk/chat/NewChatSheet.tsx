import { useLingui } from '@lingui/react/macro';
import { directChatId } from '@team-gantt/core/chat/operations';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { projectOption } from '@/components/project-option';
import { useChats } from '@/data/chat';
import { newId, useReplica, useUserId } from '@/data/replica';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { Select } from '@/ui/Select';
import { Sheet } from '@/ui/Sheet';
import { tryAction } from './act';
import { peopleIn, PeoplePicker } from './PeoplePicker';

interface NewChatSheetProps {
  onStarted: (conversationId: string) => void;
  onClose: () => void;
}

/** One person makes a direct chat, and more make a group. */
export function NewChatSheet({ onStarted, onClose }: NewChatSheetProps) {
  const { t } = useLingui();
  const userId = useUserId();
  const projects = useReplica((state) => state.projects()).filter((each) => peopleIn(each, [userId]).length > 0);
  const [projectId, setProjectId] = useState<string>();
  const [picked, setPicked] = useState<string[]>([]);
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  if (!project) {
    return (
      <Sheet title={t`New chat`} onClose={onClose}>
        <EmptyState
          icon={Users}
          title={t`Nobody to chat with yet`}
          message={t`Open a project’s Members to invite someone. You can chat once they accept.`}
        />
      </Sheet>
    );
  }

  const people = peopleIn(project, [userId]);
  const memberIds = picked.filter((id) => people.some((person) => person.id === id));
  const kind = memberIds.length > 1 ? 'group' : 'direct';
  const start = async () => {
    const id = kind === 'direct' ? directChatId(project.id, [userId, ...memberIds]) : newId();
    const exists = useChats.getState()?.list.some((each) => each.id === id && !each.closed);
    const failure = exists
      ? null
      : await tryAction(id, {
          name: 'create',
          args: { projectId: project.id, kind, name: kind === 'group' ? name.trim() : '', memberIds },
        });
    if (failure) return setProblem(failure);
    onClose();
    onStarted(id);
  };
  return (
    <Sheet
      title={t`New chat`}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={kind === 'group' ? t`Start group` : t`Start chat`}
          disabled={memberIds.length === 0}
          onPress={start}
        />
      }
    >
      <Select
        label={t`Project`}
        options={projects.map(projectOption)}
        value={project.id}
        error={kind === 'direct' ? (problem ?? undefined) : undefined}
        onChange={setProjectId}
      />
      <PeoplePicker
        label={t({ message: 'With', comment: 'Above the people to chat with' })}
        people={people}
        picked={memberIds}
        onChange={setPicked}
      />
      {kind === 'group' && (
        <Field
          label={t`Group name (optional)`}
          value={name}
          error={problem ?? undefined}
          onChangeText={setName}
          onSubmitEditing={start}
        />
      )}
    </Sheet>
  );
}
