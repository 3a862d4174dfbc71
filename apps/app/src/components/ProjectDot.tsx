import type { ProjectColor } from '@team-gantt/core/model/colors';
import { View } from 'react-native';
import { useTheme } from '@/ui/theme';

export function ProjectDot({ color }: { color: ProjectColor }) {
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: useTheme().project[color] }} />;
}
