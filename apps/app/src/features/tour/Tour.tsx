import { useLingui } from '@lingui/react/macro';
import { requestCalendarAccess } from '@/data/calendar';
import { finishTour } from '@/data/tour';
import { Backdrop } from '@/ui/layers/Backdrop';
import { Layer } from '@/ui/layers/Layer';
import { TourSteps } from './TourSteps';

export default function Tour() {
  const { t } = useLingui();
  return (
    <Layer label={t`Tour`} onClose={finishTour}>
      <Backdrop dim />
      <TourSteps onReach={(step) => step.asksForCalendar && void requestCalendarAccess()} onFinish={finishTour} />
    </Layer>
  );
}
