import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ComponentType } from 'react';
import { CalendarPicture, ProjectsPicture, TasksPicture, TimelinePicture } from './planner-pictures';
import { SharingPicture } from './SharingPicture';
import { WidgetsPicture } from './WidgetsPicture';

export interface Step {
  title: MessageDescriptor;
  body: MessageDescriptor;
  Picture: ComponentType;
  asksForCalendar?: boolean;
}

// The calendar comes second, so that the system's permission prompt is not the first thing a new user sees.
export const STEPS: readonly Step[] = [
  {
    title: msg`Welcome to Team Gantt`,
    body: msg`Every task is a bar on one timeline, so you see what is due, what is late and what comes next.`,
    Picture: TimelinePicture,
  },
  {
    title: msg`Plan around your days`,
    body: msg`Your calendar and your region’s holidays sit above your tasks. Events never leave this device.`,
    Picture: CalendarPicture,
    asksForCalendar: true,
  },
  {
    title: msg`Keep work in projects`,
    body: msg`Give each project a color. Collapse one to a single bar when you only need the big picture.`,
    Picture: ProjectsPicture,
  },
  {
    title: msg`Drag tasks into place`,
    body: msg`Drag a bar to move it, or its edge to resize it. Link tasks that wait on each other. Any change can be undone.`,
    Picture: TasksPicture,
  },
  {
    title: msg`Widgets for what is due`,
    body: msg`Add your next tasks to your phone’s home screen. An iPhone’s lock screen and the desktop app’s icon count what is due today.`,
    Picture: WidgetsPicture,
  },
  {
    title: msg`Share with your team`,
    body: msg`Invite people to a project by email or link, and assign them tasks. Everyone sees changes as they happen.`,
    Picture: SharingPicture,
  },
];
