import { Suspense } from 'react';
import { deferred } from '@/ui/deferred';

const load = () => import('./screens');

const Chats = deferred(async () => ({ default: (await load()).ChatsScreen }));
const Thread = deferred(async () => ({ default: (await load()).ThreadScreen }));
const Comments = deferred(async () => ({ default: (await load()).Comments }));

export const LazyChats = () => (
  <Suspense>
    <Chats />
  </Suspense>
);

export const LazyThread = () => (
  <Suspense>
    <Thread />
  </Suspense>
);

export const LazyComments = (props: { projectId: string; taskId: string }) => (
  <Suspense>
    <Comments {...props} />
  </Suspense>
);
