import { AccountSection } from '@/features/account/AccountSection';
import { BackupRows } from '@/features/backup/BackupRows';
import { ExportRow } from '@/features/export/ExportRow';
import { MyPage } from '@/features/my-page/MyPage';

export default function MyPageRoute() {
  return (
    <MyPage
      data={
        <>
          <BackupRows />
          <ExportRow />
        </>
      }
      account={<AccountSection />}
    />
  );
}
