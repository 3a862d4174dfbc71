import { PROJECT_COLORS } from '@team-gantt/core/model/colors';
import type { ProjectFields } from '@team-gantt/core/model/schemas';
import { defaultHolidayRegion } from './holidays';
import { replica } from './replica';

/** What a new project starts from: a colour that no other has yet, and the device's holidays. */
export function blankProject(): ProjectFields {
  const used = replica.state.projects().map((project) => project.color);
  const color = PROJECT_COLORS.find((each) => !used.includes(each)) ?? 'blue';
  return { name: '', color, holidayRegion: defaultHolidayRegion(), membersCanEdit: false };
}
