import { useLingui } from '@lingui/react/macro';
import { canEditAll } from '@team-gantt/core/rules/access';
import { StyleSheet, View } from 'react-native';
import { ProjectDot } from '@/components/ProjectDot';
import { describeProblem } from '@/data/refusals';
import { useReplica, useUserId } from '@/data/replica';
import { Field } from '@/ui/Field';
import type { Option } from '@/ui/options';
import { Select } from '@/ui/Select';
import { nameProblem, type Destination } from './destination';

interface DestinationFieldsProps {
  value: Destination;
  onChange: (value: Destination) => void;
}

export function DestinationFields({ value, onChange }: DestinationFieldsProps) {
  const { t } = useLingui();
  const userId = useUserId();
  const projects = useReplica((state) => state.projects()).filter(
    (project) => canEditAll(project, userId) && !project.archived && !project.received,
  );
  const options: Option<string>[] = [
    { value: '', label: t`A new project` },
    ...projects.map(({ id, name, color }) => ({
      value: id,
      label: name,
      mark: <ProjectDot color={color} />,
    })),
  ];
  const problem = nameProblem(value);
  return (
    <View style={styles.row}>
      {projects.length > 0 && (
        <Select
          label={t`Import into`}
          options={options}
          value={value.projectId ?? ''}
          onChange={(projectId) => onChange({ ...value, projectId: projectId || null })}
          style={styles.field}
        />
      )}
      {value.projectId === null && (
        <Field
          label={t`Project name`}
          value={value.name}
          onChangeText={(name) => onChange({ ...value, name })}
          error={problem ? describeProblem('name', problem) : undefined}
          style={styles.field}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  field: { flexGrow: 1, flexBasis: 240 },
});
