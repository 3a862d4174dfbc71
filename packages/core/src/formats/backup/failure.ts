export type BackupProblem =
  /** It does not begin as a backup does. */
  | 'not_backup'
  /** A later release wrote it. */
  | 'newer'
  /** The passphrase is wrong, or the file is cut or altered. The cipher cannot tell which. */
  | 'undecryptable';

export class UnreadableBackup extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}

export function unreadable(problem: BackupProblem): never {
  throw new UnreadableBackup(problem);
}
