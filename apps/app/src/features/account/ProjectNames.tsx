import { plural } from '@lingui/core/macro';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';

export function ProjectNames({ projects }: { projects: { id: string; name: string; taskCount: number }[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {projects.map(({ id, name, taskCount }) => (
        <View key={id} role="listitem" style={styles.row}>
          <Text style={styles.name}>{name}</Text>
          <Text tone="muted">{plural(taskCount, { one: '# task', other: '# tasks' })}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  list: { borderTopWidth: 1, borderColor: color.line },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 10, borderBottomWidth: 1, borderColor: color.line },
  name: { flex: 1, fontWeight: '500' },
}));
