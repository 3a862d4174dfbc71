import { MembersHost } from '@/features/members/MembersHost';
import { Shell } from '@/features/shell/Shell';

export default function TabsLayout() {
  return (
    <>
      <Shell />
      <MembersHost />
    </>
  );
}
