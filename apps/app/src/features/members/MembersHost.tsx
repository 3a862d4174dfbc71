import { Suspense } from 'react';
import { useMembersOf } from '@/data/members';
import { deferred } from '@/ui/deferred';

const MembersSheet = deferred(() => import('./MembersSheet'));

export function MembersHost() {
  const projectId = useMembersOf();
  return <Suspense>{projectId && <MembersSheet projectId={projectId} />}</Suspense>;
}
