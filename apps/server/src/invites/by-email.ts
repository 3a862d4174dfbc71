import { INVITE_LIMITS } from '@team-gantt/core/api/invites';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import type { User } from '../auth/sessions';
import type { Db } from '../db/database';
import { inLanguage } from '../i18n/languages';
import { logAs } from '../log';
import { inviteMail } from '../mail/messages';
import { languageOf } from '../notifications/devices';
import { announceNotices, queueNotices } from '../notifications/queue';
import { changeProject } from '../projects/change-project';
import type { Services } from '../services';
import { membershipOf, putInvite } from './memberships';
import { refusal } from './refusals';

async function countSending(trx: Db, senderId: string, email: string, now: number): Promise<void> {
  // The project's lock does not cover the sender's other projects.
  await sql`select pg_advisory_xact_lock(hashtext(${`invites ${senderId}`}))`.execute(trx);
  await trx
    .deleteFrom('sent_invites')
    .where('sender_id', '=', senderId)
    .where('sent_at', '<=', now - MS_PER_DAY)
    .execute();
  const sent = await trx.selectFrom('sent_invites').select('email').where('sender_id', '=', senderId).execute();
  const toAddress = sent.filter((each) => each.email === email).length;
  if (sent.length >= INVITE_LIMITS.perSenderPerDay || toAddress >= INVITE_LIMITS.perAddressPerDay)
    throw refusal('too_many_invites');
  await trx.insertInto('sent_invites').values({ sender_id: senderId, email, sent_at: now }).execute();
}

interface EmailInvite {
  projectId: string;
  sender: User;
  email: string;
  /** Where the mail sends its reader. */
  origin: string;
  /** The sender's, for an address whose own language is unknown. */
  language?: string;
}

/** Resolves to the membership's id. Repeating an open invite changes nothing and mails nothing. */
export async function inviteByEmail(services: Services, invite: EmailInvite): Promise<string> {
  const { projectId, sender, email, origin, language } = invite;
  const now = services.now();
  const { id, mail, readers } = await changeProject(services, projectId, async (trx, { project }) => {
    const present = await membershipOf(trx, projectId, email);
    if (present?.status === 'accepted') throw refusal('already_member');
    if (present?.status === 'invited') return { id: present.id, mail: null, readers: [] };

    const open = await trx
      .selectFrom('memberships')
      .select('id')
      .where('project_id', '=', projectId)
      .where('status', '=', 'invited')
      .execute();
    if (open.length >= INVITE_LIMITS.openPerProject) throw refusal('too_many_open_invites');
    await countSending(trx, sender.id, email, now);
    return {
      id: await putInvite(trx, { projectId, email }, now),
      mail: inviteMail(inLanguage((await languageOf(trx, email)) ?? language), email, sender, project.name, origin),
      readers: await queueNotices(trx, { actorId: sender.id, projectId, now, invited: email }),
    };
  });
  announceNotices(services.events, readers);
  // The invite is in the inbox either way, so the reply does not wait for a mail server.
  if (mail) {
    services.mailer.send(mail).catch(logAs('An invite could not be mailed. Check SMTP_URL.'));
  }
  return id;
}
