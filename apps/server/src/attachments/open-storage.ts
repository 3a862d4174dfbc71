import type { Settings } from '../settings';
import { diskStorage } from './disk-storage';
import { s3Storage } from './s3-storage';
import type { FileStorage } from './storage';

export const openStorage = ({ s3, dataDir }: Settings): FileStorage => (s3 ? s3Storage(s3) : diskStorage(dataDir));
