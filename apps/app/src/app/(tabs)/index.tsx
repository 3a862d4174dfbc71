import { Suspense } from 'react';
import { usePanel } from '@/data/panel';
import { CalendarBanner } from '@/features/calendar/CalendarBanner';
import { ExportRow } from '@/features/export/ExportRow';
import { PlannerDrop } from '@/features/import/PlannerDrop';
import { EmptyPlanner } from '@/features/planner-empty/EmptyPlanner';
import { Planner } from '@/features/planner/Planner';
import { SyncIndicator } from '@/features/sync/SyncIndicator';
import { LazyComments } from '@/features/talk/lazy-screens';
import { deferred } from '@/ui/deferred';

const DayAgenda = deferred(() => import('@/features/calendar/DayAgenda'));
const MonthCalendar = deferred(() => import('@/features/calendar/MonthCalendar'));
const TaskPanel = deferred(() => import('@/features/task/TaskPanel'));
const ProjectPanel = deferred(() => import('@/features/project/ProjectPanel'));
const ImportSheet = deferred(() => import('@/features/import/ImportSheet'));

function OpenPanel() {
  const kind = usePanel((panel) => panel?.kind);
  return (
    <Suspense>
      {(kind === 'task' || kind === 'newTask') && <TaskPanel Comments={LazyComments} />}
      {(kind === 'project' || kind === 'newProject' || kind === 'archived') && <ProjectPanel ExportRow={ExportRow} />}
      {kind === 'import' && <ImportSheet />}
    </Suspense>
  );
}

export default function PlannerRoute() {
  return (
    <>
      <Planner
        banner={<CalendarBanner />}
        status={<SyncIndicator />}
        panel={<OpenPanel />}
        Empty={EmptyPlanner}
        {...{ DayAgenda, MonthCalendar }}
      />
      <PlannerDrop />
    </>
  );
}
