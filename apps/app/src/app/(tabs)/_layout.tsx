import { MembersHost } from '@/features/members/MembersHost';
import { ShareHost } from '@/features/nearby/entries';
import { Shell } from '@/features/shell/Shell';

export default function TabsLayout() {
  return (
    <>
      <Shell />
      <MembersHost />
      <ShareHost />
    </>
  );
}
