import type { Services } from '../services';

const isListed = (list: string[], email: string) =>
  list.includes(email) || list.includes(email.slice(email.indexOf('@')));

/** Whether the address has an account or may make one. */
export async function mayEnter({ db, settings: { signup } }: Services, email: string): Promise<boolean> {
  if (signup === 'open' || isListed(signup, email)) return true;
  return (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) !== undefined;
}
