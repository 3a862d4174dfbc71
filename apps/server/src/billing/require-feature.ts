import { allows, tierOf, type Feature } from '@team-gantt/core/rules/plans';
import { refusalError } from '../projects/refusal-error';
import type { Services } from '../services';
import { entitlementOf } from './entitlements';

/** For what follows the user's own plan, and is no mutation: those check plans themselves. */
export async function requireFeature({ db, now }: Pick<Services, 'db' | 'now'>, userId: string, feature: Feature) {
  if (!allows(tierOf(await entitlementOf(db, userId), now()), feature)) throw refusalError({ code: 'plan', feature });
}
