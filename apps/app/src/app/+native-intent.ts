import { routeOf } from '@/data/app-links';

export const redirectSystemPath = ({ path }: { path: string }): string => routeOf(path);
