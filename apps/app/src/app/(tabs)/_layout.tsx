import { MembersHost } from '@/features/members/MembersHost';
import { ShareHost } from '@/features/nearby/entries';
import { PlannerHeadStart } from '@/features/planner/Planner';
import { Tabs } from '@/features/shell/Tabs';
// The router would load these only when they are opened, too late to fetch their parts before a connection goes.
import './index';
import './invites';
import './my-page';

export default function TabsLayout() {
  return (
    <>
      <Tabs />
      <PlannerHeadStart />
      <MembersHost />
      <ShareHost />
    </>
  );
}
