import { randomBytes } from 'node:crypto';
import { RANDOM_BYTES } from '../formats/backup/header';
import { planRestore } from '../formats/backup/plan-restore';
import { readBackup } from '../formats/backup/read-backup';
import { snapshotOf } from '../formats/backup/snapshot';
import { targetOf } from '../formats/backup/target';
import { writeBackup } from '../formats/backup/write-backup';

export const PASSPHRASE = 'correct horse';

export const slicesOf = (bytes) => ({ size: bytes.length, read: async (start, end) => bytes.subarray(start, end) });

export const contentsOf = ({ state, userId }, email = '') => ({
  maker: { createdAt: 5, userId, email },
  plans: state.projects().map((project) => snapshotOf(project, state.tree(project.id))),
});

/** The file, with a key that is quick to make. `files` has the attachments' bytes by id. */
export async function sealed(contents, { files = {}, passphrase = PASSPHRASE } = {}) {
  const writing = {
    passphrase,
    random: randomBytes(RANDOM_BYTES),
    readFile: async (_, { id }) => files[id] ?? null,
    cost: { logN: 2, r: 1, p: 1 },
  };
  const pieces = [];
  for await (const piece of writeBackup(contents, writing)) pieces.push(piece);
  return Buffer.concat(pieces);
}

export const opened = (bytes, passphrase = PASSPHRASE) => readBackup(slicesOf(bytes), passphrase);

export const backupOf = async (replica, { email = '', files = {} } = {}) =>
  opened(await sealed(contentsOf(replica, email), { files }));

/** Restores every project. Returns the changes, and the files that their comments need. */
export function restoreInto(replica, backup, email = '') {
  const { state, userId } = replica;
  const outcomes = backup.plans.map((plan) => {
    const projectId = targetOf(state, backup, plan, userId);
    const { args, files } = planRestore(state, { backup, plan, projectId, restorer: { userId, email } });
    const { refusal, changes } = replica.mutate('restorePlan', args);
    if (refusal) throw new Error(`Refused: ${JSON.stringify(refusal)}`);
    return { changes, files };
  });
  return { changes: outcomes.flatMap(({ changes }) => changes), files: outcomes.flatMap(({ files }) => files) };
}
