import { S3Error } from '../attachments/s3-request';

/** The system's codes and Postgres's for a lack of room. */
const FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** The network's, and Postgres's for a lost connection, too many of them, a shutdown, a start and a standby. */
const UNREACHABLE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0[123]|25006)$/;
/** pg gives these no code. */
const DISCONNECTED =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** The reply for a failure that is no bug, and passes once the operator or time has mended it. */
export function outageOf(error: NodeJS.ErrnoException): [status: number, code: string, message: string] | null {
  const { code = '', syscall, message } = error;
  if (error instanceof S3Error) return [503, 'storage_unavailable', 'The files cannot be reached just now. Try again.'];
  if (FULL.test(code)) return [507, 'disk_full', "The server's disk is full. Try again once it has room."];
  if (UNREACHABLE.test(code) || syscall === 'connect' || DISCONNECTED.test(message))
    return [503, 'database_unavailable', 'The database cannot be reached just now. Try again.'];
  return null;
}
