import { routeOf } from '@/features/invites/app-link';

export const redirectSystemPath = ({ path }: { path: string }): string => routeOf(path);
