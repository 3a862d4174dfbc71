import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet } from 'react-native';
import { arrowPath, Bar, Box, Stage, Stroke } from '@/components/drawing/shapes';
import { column, Week } from '@/components/drawing/Week';
import { useHasArchived } from '@/data/archived-projects';
import { showPanel } from '@/data/panel';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useLayout, useTheme } from '@/ui/theme';

function FirstBars() {
  const { color, project } = useTheme();
  return (
    <Week>
      <Stroke hue={color.arrow} path={arrowPath(102, 86, 118, 128) + arrowPath(198, 128, 214, 170)} />
      <Bar at={[column(0) + 10, 74, 76, 24]} hue={project.blue} done={0.7} />
      <Bar at={[118, 116, 80, 24]} hue={project.green} done={0.25} />
      <Box
        at={[214, 158, 78, 24]}
        radius={6}
        fill={color.accentTint}
        style={{ ...styles.next, borderColor: color.accent }}
      >
        <Plus size={14} color={color.accent} />
      </Box>
    </Week>
  );
}

/** What the Planner shows until there is a project. */
export function EmptyPlanner({ onCreate, onImport }: { onCreate: () => void; onImport: () => void }) {
  const { t } = useLingui();
  const width = useLayout() === 'phone' ? 272 : 340;
  const archived = useHasArchived();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        picture={
          <Stage width={width}>
            <FirstBars />
          </Stage>
        }
        title={t`Your plan starts here`}
        message={t`Add a project and its tasks, and see them on one timeline with your calendar.`}
      >
        <Button
          variant="primary"
          icon={Plus}
          label={archived ? t`New project` : t`Create your first project`}
          onPress={onCreate}
        />
        <Button variant="plain" icon={FileUp} label={t`Import a plan`} onPress={onImport} />
        {archived && (
          <Button
            variant="plain"
            icon={Archive}
            label={t`Archived projects`}
            onPress={() => showPanel({ kind: 'archived' })}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 }, next: { borderWidth: 1, borderStyle: 'dashed' } });
