import { AccountSection } from '@/features/account/AccountSection';
import { MyPage } from '@/features/my-page/MyPage';

export default function MyPageRoute() {
  return <MyPage account={<AccountSection />} />;
}
