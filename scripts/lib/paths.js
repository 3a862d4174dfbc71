import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'apps/app');
export const WEB_BUILD = join(APP, 'dist');
export const CACHE = join(ROOT, '.cache');
