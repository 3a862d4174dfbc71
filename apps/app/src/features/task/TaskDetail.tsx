import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, type ComponentType } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Panel } from '@/components/Panel';
import { projectOption } from '@/components/project-option';
import { ProjectDot } from '@/components/ProjectDot';
import { mutate, reportRefusal } from '@/data/mutate';
import { closePanel } from '@/data/panel';
import { useProjectPlan } from '@/data/project-plan';
import { describeRefusal } from '@/data/refusals';
import { takesNewTasks, useReplica } from '@/data/replica';
import { useWorkingCalendar } from '@/data/schedule';
import { Banner } from '@/ui/Banner';
import { Select } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { AssigneeField } from './AssigneeField';
import { DependsOnField } from './DependsOnField';
import { DescriptionField, ParentField } from './ProFields';
import { ScheduleFields } from './ScheduleFields';
import { SlackLine } from './SlackLine';
import type { Target } from './task-edit';
import { TaskActions } from './TaskActions';
import { TaskTabs, useTaskTab } from './TaskTabs';
import { TitleField } from './TitleField';
import { useTaskForm } from './use-task-form';
import { useTaskRights } from './use-task-rights';

/** What other features add to the panel. */
export interface TaskSlots {
  Comments?: ComponentType<{ projectId: string; taskId: string }>;
}

interface TaskDetailProps extends TaskSlots {
  target: Target;
  /** Moves a new task to another project. */
  onProjectChange: (projectId: string) => void;
}

export function TaskDetail({ target, onProjectChange, Comments }: TaskDetailProps) {
  const { t } = useLingui();
  const { projectId, taskId, tree, saved } = target;
  const form = useTaskForm(target);
  const projects = useReplica((state) => state.projects());
  const project = projects.find(({ id }) => id === projectId);
  const may = useTaskRights(project, target);
  const plan = useProjectPlan(project);
  const calendar = useWorkingCalendar(project);
  const tab = useTaskTab();
  const inputs = { title: useRef<TextInput>(null), description: useRef<TextInput>(null) };

  // When the task is deleted elsewhere, the panel stays only to keep what was typed.
  const gone = !project || (!saved.isNew && !tree.node(taskId));
  useEffect(() => {
    if (gone && !form.dirty) closePanel();
  }, [gone, form.dirty]);
  const refusal = gone && form.dirty ? ({ code: 'missing' } as const) : form.refusal;

  // In the user's own project, the Paywall has said why already.
  const error = refusal && !(refusal.code === 'plan' && plan.own) ? describeRefusal(refusal) : undefined;

  async function save() {
    if (!may.edit && !form.dirty) return;
    const invalid = await form.save();
    if (invalid === 'title' || invalid === 'description') inputs[invalid].current?.focus();
  }

  async function remove() {
    closePanel();
    reportRefusal(await mutate('editTasks', { projectId, remove: [taskId] }, t`Task deleted.`));
  }

  const exists = !saved.isNew && !gone;
  const comments = exists && Comments && tab === 'comments' && <Comments projectId={projectId} taskId={taskId} />;
  const destinations = projects.filter((each) => each.id === projectId || takesNewTasks(each));
  const choosesProject = saved.isNew && destinations.some(({ id }) => id !== projectId);
  const heading = project && !choosesProject && (
    <View style={styles.project}>
      <ProjectDot color={project.color} />
      <Text tone="muted" numberOfLines={1} style={styles.name}>
        {comments ? saved.title : project.name}
      </Text>
    </View>
  );

  return (
    <Panel
      title={saved.isNew ? t`New task` : t`Task details`}
      heading={heading || undefined}
      dirty={form.dirty}
      error={error}
      onSave={may.edit || form.dirty ? save : undefined}
      onDelete={exists && may.arrange ? remove : undefined}
      actions={exists && <TaskActions project={project} taskId={taskId} dirty={form.dirty} />}
      tabs={exists && Comments && <TaskTabs comments={tree.comments.of(taskId).length} />}
      cover={comments}
    >
      <TitleField
        ref={inputs.title}
        autoFocus={saved.isNew}
        readOnly={!may.edit}
        value={form.values.title}
        error={form.errorOf('title')}
        onChange={(title) => form.edit({ title })}
        onSubmit={save}
      />
      {!may.edit && !gone && <Banner inset icon={Lock} message={t`You can edit only the tasks assigned to you.`} />}
      {choosesProject && (
        <Select
          label={t`Project`}
          options={destinations.map(projectOption)}
          value={projectId}
          onChange={(id) => {
            if (id === projectId) return;
            form.forgetRelations();
            onProjectChange(id);
          }}
        />
      )}
      <ScheduleFields form={form} derived={saved.isParent} readOnly={!may.edit} onSubmit={save}>
        <AssigneeField form={form} members={project?.members ?? []} readOnly={!may.arrange} />
      </ScheduleFields>
      <DependsOnField form={form} target={target} calendar={calendar} readOnly={!may.arrange} />
      {exists && <SlackLine target={target} calendar={calendar} />}
      <ParentField form={form} target={target} plan={plan} readOnly={!may.arrange} />
      <DescriptionField form={form} input={inputs.description} plan={plan} readOnly={!may.edit} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  project: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
