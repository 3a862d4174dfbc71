// Who gets an account under SIGNUP. An invite admits only if the project's owner is on the list, so guests bring no guests.
import type { Account } from '@team-gantt/core/api/account';
import { claimLink, hashOf } from '../invites/links';
import type { Services } from '../services';
import { deleteAccount, userIdOf } from './users';

/** `link` means that only the invite link lets this address in. */
export type Admission = 'admitted' | 'link' | 'refused';

const isListed = (list: string[], email: string) =>
  list.includes(email) || list.includes(email.slice(email.indexOf('@')));

export async function admissionOf({ db, settings, now }: Services, email: string, linkSecret = ''): Promise<Admission> {
  const list = settings.signup;
  if (list === 'open') return 'admitted';

  const owners = db
    .selectFrom('projects')
    .innerJoin('users', 'users.id', 'projects.owner_id')
    .where('projects.deleted_at', 'is', null)
    .select('users.email');
  // All three are read for every address, so that the time taken says little about it.
  const [account, byEmail, byLink] = await Promise.all([
    userIdOf(db, email),
    owners
      .innerJoin('memberships', 'memberships.project_id', 'projects.id')
      .where('memberships.email', '=', email)
      .where('memberships.status', '=', 'invited')
      .execute(),
    owners
      .innerJoin('invite_links', 'invite_links.project_id', 'projects.id')
      .where('hash', '=', hashOf(linkSecret))
      .where('used_by', 'is', null)
      .where('expires_at', '>', now())
      .execute(),
  ]);
  const anyListed = (people: { email: string }[]) => people.some((each) => isListed(list, each.email));
  if (account || isListed(list, email) || anyListed(byEmail)) return 'admitted';
  return anyListed(byLink) ? 'link' : 'refused';
}

/** A link admits one person. If someone else was quicker, the account that it let in goes again. */
export async function spendLink(services: Services, secret: string, account: Account): Promise<void> {
  await claimLink(services, secret, account).catch(async (error: unknown) => {
    await deleteAccount(services, account);
    throw error;
  });
}
