import type { Product } from '@team-gantt/core/rules/plans';
import { userIdOf } from '../auth/users';
import type { Services } from '../services';
import { settle } from './entitlements';

/** Resolves to whether the address has an account. If not, its first sign-in finds the grant. */
async function settleAddress(services: Services, email: string): Promise<boolean> {
  const userId = await userIdOf(services.db, email);
  if (userId) await settle(services, userId);
  return userId !== undefined;
}

/** Gives a product with no end, whatever BILLING is. Resolves to whether the address has an account yet. */
export async function grant(services: Services, email: string, product: Product): Promise<boolean> {
  await services.db
    .insertInto('grants')
    .values({ email, product })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return settleAddress(services, email);
}

/** Takes a grant back, and leaves purchases alone. Resolves to whether there was one. */
export async function revokeGrant(services: Services, email: string, product: Product): Promise<boolean> {
  const { numDeletedRows } = await services.db
    .deleteFrom('grants')
    .where('email', '=', email)
    .where('product', '=', product)
    .executeTakeFirst();
  await settleAddress(services, email);
  return numDeletedRows > 0n;
}
