import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { projectOption } from '@/components/project-option';
import { describeProblem } from '@/data/refusals';
import { takesNewTasks, useReplica } from '@/data/replica';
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
  const projects = useReplica((state) => state.projects()).filter(takesNewTasks);
  const options: Option<string>[] = [{ value: '', label: t`A new project` }, ...projects.map(projectOption)];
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
