import { lazy, Suspense } from 'react';
import { useTourIsOpen } from '@/data/tour';

const Tour = lazy(() => import('./Tour'));

export function TourHost() {
  return <Suspense>{useTourIsOpen() && <Tour />}</Suspense>;
}
