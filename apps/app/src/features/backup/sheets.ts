export { BackupSheet } from './BackupSheet';
export { RestoreSheet } from './RestoreSheet';
