import { useLingui } from '@lingui/react/macro';
import { DEFAULTS, fieldOf } from '@team-gantt/core/model/defaults';
import { isLive } from '@team-gantt/core/model/records';
import type { ProjectFields } from '@team-gantt/core/model/schemas';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { isOwner } from '@team-gantt/core/rules/access';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { View, type TextInput } from 'react-native';
import { LeaveProjectDialog } from '@/components/LeaveProjectDialog';
import { Panel } from '@/components/Panel';
import { blankProject } from '@/data/blank-project';
import { mutate } from '@/data/mutate';
import { closePanel, usePanel } from '@/data/panel';
import { describeRefusal } from '@/data/refusals';
import { newId, replica, useReplica, useUserId } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { Field } from '@/ui/Field';
import { IS_TOUCH } from '@/ui/metrics';
import { ArchivedProjects } from './ArchivedProjects';
import { ColorField } from './ColorField';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { MembersRow } from './MembersRow';
import { ProjectActions } from './ProjectActions';
import { RegionField } from './RegionField';
import { WorkingWeekField } from './WorkingWeekField';

/** Another feature's row, which the route hands in. */
interface Slots {
  ExportRow: ComponentType<{ projectId: string }>;
}

function ProjectEdit({ projectId, ExportRow }: Slots & { projectId?: string }) {
  const { t } = useLingui();
  const [id] = useState(() => projectId ?? newId());
  const [blank] = useState(blankProject);
  const project = useReplica((state) => (projectId ? state.project(projectId) : undefined));
  // Only what the user changed is held here, so the rest follows the plan.
  const [edits, setEdits] = useState<Partial<ProjectFields>>({});
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [asking, setAsking] = useState<'delete' | 'leave' | null>(null);
  const userId = useUserId();
  const readOnly = project !== undefined && !isOwner(project, userId);
  const nameInput = useRef<TextInput>(null);

  const saved = project ?? blank;
  const values = { ...saved, ...edits };
  const changed = Object.entries(edits).filter(([name, value]) => value !== fieldOf(saved, name));
  const dirty = changed.length > 0;
  const gone = projectId !== undefined && !isLive(project);
  useEffect(() => {
    if (gone && !dirty) closePanel();
  }, [gone, dirty]);

  function edit(fields: Partial<ProjectFields>) {
    setEdits({ ...edits, ...fields });
    setRefusal(null);
  }

  async function save() {
    const refused = projectId
      ? await mutate('updateProject', { id, fields: Object.fromEntries(changed) }, t`Project saved.`)
      : await mutate('createProject', { ...values, id, sortIndex: projectKeyAt(replica.state) }, t`Project added.`);
    if (refused) {
      setRefusal(refused.code === 'plan' ? null : refused);
      if (refused.code === 'invalid' && refused.field === 'name') nameInput.current?.focus();
      return;
    }
    closePanel();
    if (!projectId) reveal({ projectId: id });
  }

  const error = refusal ? describeRefusal(refusal) : undefined;
  const faulty = refusal?.code === 'invalid' ? refusal.field : null;
  return (
    <>
      <Panel
        title={readOnly ? t`Project` : projectId ? t`Edit project` : t`New project`}
        dirty={dirty}
        error={faulty === 'name' || faulty === 'workDays' ? undefined : error}
        onSave={readOnly ? undefined : save}
        onDelete={isLive(project) && !readOnly ? () => setAsking('delete') : undefined}
        onLeave={readOnly ? () => setAsking('leave') : undefined}
      >
        <Field
          ref={nameInput}
          label={t`Name`}
          autoFocus={!readOnly && (!projectId || !IS_TOUCH)}
          readOnly={readOnly}
          hint={readOnly ? t`Only the owner can change this project.` : undefined}
          value={values.name}
          error={faulty === 'name' ? error : undefined}
          onChangeText={(name) => edit({ name })}
          onSubmitEditing={readOnly ? undefined : save}
          returnKeyType="done"
          // react-native-web knows only this name, and would take the focus away from a refused name.
          blurOnSubmit={false}
        />
        {!readOnly && <ColorField value={values.color} onChange={(color) => edit({ color })} />}
        <RegionField
          value={values.holidayRegion}
          readOnly={readOnly}
          onChange={(holidayRegion) => edit({ holidayRegion })}
        />
        <WorkingWeekField
          value={values.workDays ?? DEFAULTS.workDays}
          error={faulty === 'workDays' ? error : undefined}
          readOnly={readOnly}
          onChange={(workDays) => edit({ workDays })}
        />
        {isLive(project) && (
          <View>
            <MembersRow project={project} dirty={dirty} />
            <ExportRow projectId={project.id} />
            <ProjectActions project={project} owned={!readOnly} />
          </View>
        )}
      </Panel>
      {asking === 'delete' && project && <DeleteProjectDialog project={project} onCancel={() => setAsking(null)} />}
      {asking === 'leave' && project && <LeaveProjectDialog project={project} onCancel={() => setAsking(null)} />}
    </>
  );
}

/** Project Edit, for the project or the new project that `usePanel` names, or the archived projects. */
export default function ProjectPanel(slots: Slots) {
  const panel = usePanel();
  if (panel?.kind === 'project') return <ProjectEdit key={panel.projectId} projectId={panel.projectId} {...slots} />;
  if (panel?.kind === 'archived') return <ArchivedProjects />;
  return panel?.kind === 'newProject' && <ProjectEdit {...slots} />;
}
