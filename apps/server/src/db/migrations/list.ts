import { accounts } from './001-accounts';
import { plans } from './002-plans';
import { invites } from './003-invites';
import { scheduling } from './004-scheduling';
import { talk } from './005-talk';
import { attachments } from './006-attachments';
import { notifications } from './007-notifications';
import { purchases } from './008-purchases';
import { restores } from './009-restores';
import { rateLimits } from './010-rate-limits';

/** Each is a list of SQL statements. They run in the order of their names, and never change once released. */
export const MIGRATIONS: Record<string, readonly string[]> = {
  '001-accounts': accounts,
  '002-plans': plans,
  '003-invites': invites,
  '004-scheduling': scheduling,
  '005-talk': talk,
  '006-attachments': attachments,
  '007-notifications': notifications,
  '008-purchases': purchases,
  '009-restores': restores,
  '010-rate-limits': rateLimits,
};
