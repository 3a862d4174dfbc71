import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Panel } from '@/components/Panel';
import { ProjectDot } from '@/components/ProjectDot';
import { mutate, reportRefusal } from '@/data/mutate';
import { closePanel } from '@/data/panel';
import { describeRefusal } from '@/data/refusals';
import { useReplica } from '@/data/replica';
import { Select } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { DependsOnField } from './DependsOnField';
import { DescriptionField, ParentField } from './ProFields';
import { ScheduleFields } from './ScheduleFields';
import type { Target } from './task-edit';
import { TitleField } from './TitleField';
import { useTaskForm } from './use-task-form';

interface TaskDetailProps {
  target: Target;
  /** Moves a new task to another project. */
  onProjectChange: (projectId: string) => void;
}

export function TaskDetail({ target, onProjectChange }: TaskDetailProps) {
  const { t } = useLingui();
  const { projectId, taskId, tree, saved } = target;
  const form = useTaskForm(target);
  const projects = useReplica((state) => state.projects());
  const project = projects.find(({ id }) => id === projectId);
  const inputs = { title: useRef<TextInput>(null), description: useRef<TextInput>(null) };

  // When the task is deleted elsewhere, the panel stays only to keep what was typed.
  const gone = !project || (!saved.isNew && !tree.node(taskId));
  useEffect(() => {
    if (gone && !form.dirty) closePanel();
  }, [gone, form.dirty]);
  const refusal = gone && form.dirty ? ({ code: 'missing' } as const) : form.refusal;

  async function save() {
    const invalid = await form.save();
    if (invalid === 'title' || invalid === 'description') inputs[invalid].current?.focus();
  }

  async function remove() {
    closePanel();
    reportRefusal(await mutate('editTasks', { projectId, remove: [taskId] }, t`Task deleted.`));
  }

  const choosesProject = saved.isNew && projects.some(({ id }) => id !== projectId);
  const heading = project && !choosesProject && (
    <View style={styles.project}>
      <ProjectDot color={project.color} />
      <Text tone="muted" numberOfLines={1} style={styles.name}>
        {project.name}
      </Text>
    </View>
  );

  return (
    <Panel
      title={saved.isNew ? t`New task` : t`Task details`}
      heading={heading || undefined}
      dirty={form.dirty}
      error={refusal ? describeRefusal(refusal) : undefined}
      onSave={save}
      onDelete={saved.isNew || gone ? undefined : remove}
    >
      <TitleField
        ref={inputs.title}
        autoFocus={saved.isNew}
        value={form.values.title}
        error={form.errorOf('title')}
        onChange={(title) => form.edit({ title })}
        onSubmit={save}
      />
      {choosesProject && (
        <Select
          label={t`Project`}
          options={projects.map(({ id, name, color }) => ({
            value: id,
            label: name,
            mark: <ProjectDot color={color} />,
          }))}
          value={projectId}
          onChange={(id) => {
            if (id === projectId) return;
            form.forgetRelations();
            onProjectChange(id);
          }}
        />
      )}
      <ScheduleFields form={form} derived={saved.isParent} onSubmit={save} />
      <DependsOnField form={form} target={target} />
      <ParentField form={form} target={target} />
      <DescriptionField form={form} input={inputs.description} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  project: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
