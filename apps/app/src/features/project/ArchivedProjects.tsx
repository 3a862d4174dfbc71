import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import { isOwner } from '@team-gantt/core/rules/access';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { ProjectDot } from '@/components/ProjectDot';
import { setArchived } from '@/data/archived-projects';
import { closePanel, showPanel } from '@/data/panel';
import { useReplica, useUserId } from '@/data/replica';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

function ArchivedRow({ project }: { project: Project }) {
  const { t } = useLingui();
  const { id: projectId, name, color } = project;
  const owned = isOwner(project, useUserId());
  const tasks = useReplica((state) => state.taskCount(projectId));
  function bringBack() {
    closePanel();
    void setArchived(project, false);
  }
  return (
    <View style={styles.row}>
      <View style={styles.project}>
        <ListRow
          leading={<ProjectDot color={color} />}
          title={name}
          subtitle={owned ? plural(tasks, { one: '# task', other: '# tasks' }) : t`Only its owner can bring it back.`}
          onPress={() => showPanel({ kind: 'project', projectId })}
        />
      </View>
      {owned && <Button label={t`Bring back`} aria-label={t`Bring back “${name}”`} onPress={bringBack} />}
    </View>
  );
}

export function ArchivedProjects() {
  const { t } = useLingui();
  const projects = useReplica((state) => state.projects()).filter(({ archived }) => archived);
  return (
    <Panel title={t`Archived projects`} dirty={false}>
      <Text variant="caption" tone="muted">
        {projects.length > 0
          ? t`They are hidden from the Planner, and still count against the limits of the free plan.`
          : t`Nothing is archived. To archive a project, open it from the Planner.`}
      </Text>
      <View>
        {projects.map((project) => (
          <ArchivedRow key={project.id} project={project} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  project: { flex: 1 },
});
