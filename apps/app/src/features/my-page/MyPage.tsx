import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { reopenTour } from '@/data/tour';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { CreditsRow } from './CreditsRow';
import { PlanCard } from './PlanCard';
import { LanguageRow, ThemeRow, WeekStartRow } from './PreferenceRows';

/** Other features' parts, which the route composes. */
interface MyPageProps {
  account: ReactNode;
  /** `ListRow`s for this device's settings, such as notifications. */
  device?: ReactNode;
  /** `ListRow`s that take the user's data out or bring it back. */
  data: ReactNode;
}

export default function MyPage({ account, device, data }: MyPageProps) {
  const { t } = useLingui();
  return (
    <Screen title={t`My Page`}>
      {account}
      <PlanCard />
      <ListSection title={t`Calendar`}>
        <ListRow icon={CalendarDays} title={t`Calendar access`} onPress={() => router.push('/calendar-access')} />
        <WeekStartRow />
      </ListSection>
      <ListSection title={t`This device`}>
        <LanguageRow />
        <ThemeRow />
        {device}
      </ListSection>
      <ListSection title={t`Your data`}>{data}</ListSection>
      <ListSection title={t`Help`}>
        <ListRow icon={CircleQuestionMark} title={t`How to use`} onPress={reopenTour} />
        <CreditsRow />
      </ListSection>
    </Screen>
  );
}
