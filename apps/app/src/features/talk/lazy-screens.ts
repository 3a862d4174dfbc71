import { deferredPart } from '@/ui/deferred';

const load = () => import('./screens');

export const LazyChats = deferredPart(load, 'ChatsScreen');
export const LazyThread = deferredPart(load, 'ThreadScreen');
export const LazyComments = deferredPart(load, 'Comments');
