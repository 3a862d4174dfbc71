import type { Project } from '@team-gantt/core/model/records';
import type { Option } from '@/ui/options';
import { ProjectDot } from './ProjectDot';

export const projectOption = ({ id, name, color }: Project): Option<string> => ({
  value: id,
  label: name,
  mark: <ProjectDot color={color} />,
});
