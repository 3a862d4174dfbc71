import { accounts } from './001-accounts';
import { plans } from './002-plans';
import { invites } from './003-invites';

/** Each is a list of SQL statements. They run in the order of their names, and never change once released. */
export const MIGRATIONS: Record<string, readonly string[]> = {
  '001-accounts': accounts,
  '002-plans': plans,
  '003-invites': invites,
};
