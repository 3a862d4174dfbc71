import type { Kysely } from 'kysely';
import type { AttachmentTables } from '../attachments/tables';
import type { ChatTables } from '../chat/tables';
import type { NotificationTables } from '../notifications/tables';
import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { CountTables } from '../http/shared-counts';
import type { InviteTables } from '../invites/tables';
import type { RecoveryTables } from '../recovery/epoch';
import type { PlanTables } from '../sync/tables';

/** Columns are snake_case. A time is an int8 of milliseconds, read as a number; a DATE is read as its text. */
export type Database = AuthTables &
  BillingTables &
  PlanTables &
  InviteTables &
  ChatTables &
  AttachmentTables &
  NotificationTables &
  CountTables &
  RecoveryTables;

/**
 * The database, or a transaction on it. Inside a transaction, query only through that transaction: the embedded
 * database has one connection, so anything else would wait for ever.
 */
export type Db = Kysely<Database>;
