import { Suspense } from 'react';
import { AccountSection } from '@/features/account/AccountSection';
import { ResetRow } from '@/features/account/reset/ResetRow';
import { BackupRows } from '@/features/backup/BackupRows';
import { ExportRow } from '@/features/export/ExportRow';
import { NearbyRow } from '@/features/nearby/entries';
import { NotificationsRow } from '@/features/notifications/hosts';
import { deferred } from '@/ui/deferred';

export { CrashScreen as ErrorBoundary } from '@/features/status/CrashScreen';

const MyPage = deferred(() => import('@/features/my-page/MyPage'));

export default function MyPageRoute() {
  return (
    <Suspense>
      <MyPage
        account={<AccountSection />}
        device={
          <>
            <NearbyRow />
            <NotificationsRow />
          </>
        }
        data={
          <>
            <BackupRows />
            <ExportRow />
            <ResetRow />
          </>
        }
      />
    </Suspense>
  );
}
