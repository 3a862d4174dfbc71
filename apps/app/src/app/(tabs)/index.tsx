import { lazy, Suspense } from 'react';
import { usePanel } from '@/data/panel';
import { CalendarBanner } from '@/features/calendar/CalendarBanner';
import { EmptyPlanner } from '@/features/planner-empty/EmptyPlanner';
import { Planner } from '@/features/planner/Planner';

import { SyncIndicator } from '@/features/sync/SyncIndicator';

const DayAgenda = lazy(() => import('@/features/calendar/DayAgenda'));
const MonthCalendar = lazy(() => import('@/features/calendar/MonthCalendar'));
const TaskPanel = lazy(() => import('@/features/task/TaskPanel'));
const ProjectPanel = lazy(() => import('@/features/project/ProjectPanel'));
const ImportSheet = lazy(() => import('@/features/import/ImportSheet'));

function OpenPanel() {
  const kind = usePanel((panel) => panel?.kind);
  return (
    <Suspense>
      {(kind === 'task' || kind === 'newTask') && <TaskPanel />}
      {(kind === 'project' || kind === 'newProject') && <ProjectPanel />}
      {kind === 'import' && <ImportSheet />}
    </Suspense>
  );
}

export default function PlannerRoute() {
  return (
    <Planner
      banner={<CalendarBanner />}
      status={<SyncIndicator />}
      panel={<OpenPanel />}
      Empty={EmptyPlanner}
      {...{ DayAgenda, MonthCalendar }}
    />
  );
}
