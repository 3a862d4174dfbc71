/** Fields that only make sense together win, lose and are undone together. A group is named by its first field. */
export const FIELD_GROUPS = {
  projects: [['name'], ['color'], ['holidayRegion'], ['membersCanEdit'], ['workDays'], ['archived']],
  views: [['sortIndex'], ['collapsed']],
  tasks: [
    ['title'],
    ['description'],
    ['assigneeId'],
    ['progress'],
    ['milestone'],
    ['startDate', 'endDate'],
    ['sortIndex', 'parentId'],
  ],
  links: [['type'], ['lag']],
  comments: [],
} as const;
