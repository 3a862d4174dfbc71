import { MembersHost } from '@/features/members/MembersHost';
import { ShareHost } from '@/features/nearby/entries';
import { PlannerHeadStart } from '@/features/planner/Planner';
import { Shell } from '@/features/shell/Shell';

export default function TabsLayout() {
  return (
    <>
      <Shell />
      <PlannerHeadStart />
      <MembersHost />
      <ShareHost />
    </>
  );
}
