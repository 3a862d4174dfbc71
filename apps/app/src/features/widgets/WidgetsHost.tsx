import { Suspense } from 'react';
import { backgroundPart } from '@/data/background-part';
import { useTodayList } from '@/data/destinations';
import { deferred } from '@/ui/deferred';

const load = () => import('./parts');
const TodayList = deferred(load);
const useWidgets = backgroundPart(load);

export function WidgetsHost() {
  useWidgets();
  return <Suspense>{useTodayList() && <TodayList />}</Suspense>;
}
