import { Trans, useLingui } from '@lingui/react/macro';
import { Link, router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { reopenTour } from '@/data/tour';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { PlanCard } from './PlanCard';
import { WeekStartRow } from './WeekStartRow';

const HOLIDAY_SOURCE = 'https://github.com/commenthol/date-holidays';
const HOLIDAY_LICENCE = 'https://creativecommons.org/licenses/by-sa/4.0/';

/** Other features' parts, which the route composes. */
interface MyPageProps {
  account: ReactNode;
  /** `ListRow`s for this device's settings, such as notifications. */
  device?: ReactNode;
  /** `ListRow`s that take the user's data out or bring it back. */
  data?: ReactNode;
}

export function MyPage({ account, device, data }: MyPageProps) {
  const { t } = useLingui();
  return (
    <Screen title={t`My Page`}>
      {account}
      <PlanCard />
      <ListSection title={t`Calendar`}>
        <ListRow icon={CalendarDays} title={t`Calendar access`} onPress={() => router.push('/calendar-access')} />
        <WeekStartRow />
      </ListSection>
      {device && <ListSection title={t`This device`}>{device}</ListSection>}
      {data && <ListSection title={t`Your data`}>{data}</ListSection>}
      <ListSection title={t`Help`}>
        <ListRow icon={CircleQuestionMark} title={t`How to use`} onPress={reopenTour} />
      </ListSection>
      <Text variant="caption" tone="muted">
        <Trans>
          Holidays are adapted from{' '}
          <Link href={HOLIDAY_SOURCE} target="_blank" style={styles.link}>
            date-holidays
          </Link>{' '}
          by commenthol and contributors, under{' '}
          <Link href={HOLIDAY_LICENCE} target="_blank" style={styles.link}>
            CC BY-SA 4.0
          </Link>
          .
        </Trans>
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
