import { Suspense } from 'react';
import { useBackgroundPart } from '@/data/background-part';
import { useTodayList } from '@/data/destinations';
import { deferred } from '@/ui/deferred';

const load = () => import('./parts');
const TodayList = deferred(load);

export function WidgetsHost() {
  useBackgroundPart(load);
  return <Suspense>{useTodayList() && <TodayList />}</Suspense>;
}
