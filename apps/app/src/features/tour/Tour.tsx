import { useLingui } from '@lingui/react/macro';
import { requestCalendarAccess, useCalendarPrefs } from '@/data/calendar';
import { finishTour } from '@/data/tour';
import { Backdrop } from '@/ui/layers/Backdrop';
import { Layer } from '@/ui/layers/Layer';
import type { Step } from './steps';
import { TourSteps } from './TourSteps';

/** Only once: seeing the tour again must not turn on a calendar that the user has turned off. */
function askForCalendar(step: Step) {
  if (step.asksForCalendar && !useCalendarPrefs.getState().askedForAccess) void requestCalendarAccess();
}

export default function Tour() {
  const { t } = useLingui();
  return (
    <Layer label={t`Tour`} onClose={finishTour}>
      <Backdrop dim />
      <TourSteps onReach={askForCalendar} onFinish={finishTour} />
    </Layer>
  );
}
