import { INVITE_LIMITS } from '@team-gantt/core/api/invites';
import { sql } from 'kysely';
import type { User } from '../auth/sessions';
import type { Db } from '../db/database';
import type { Mail } from '../mail/mailer';
import { changeProject } from '../projects/change-project';
import type { Services } from '../services';
import { membershipOf, putInvite } from './memberships';
import { refusal } from './refusals';

const DAY_MS = 86_400_000;

/** A name cannot start a line of its own and pass for our words. */
const oneLine = (text: string) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

const inviteMail = (to: string, sender: User, projectName: string, origin: string): Mail => ({
  to,
  subject: `${sender.email} invited you to a project on Team Gantt`,
  text: [
    `${sender.email}, who goes by “${oneLine(sender.displayName)}”, invited you to the project “${oneLine(projectName)}”.`,
    `To accept or decline, sign in as ${to} at\n${origin}/invites`,
    'If you do not know the sender, you can ignore this message.\n',
  ].join('\n\n'),
  consoleLine: `${to} has an invite waiting at ${origin}/invites`,
});

async function countSending(trx: Db, senderId: string, email: string, now: number): Promise<void> {
  // The project's lock does not cover the sender's other projects.
  await sql`select pg_advisory_xact_lock(hashtext(${`invites ${senderId}`}))`.execute(trx);
  await trx
    .deleteFrom('sent_invites')
    .where('sender_id', '=', senderId)
    .where('sent_at', '<=', now - DAY_MS)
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
}

/** Resolves to the membership's id. Repeating an open invite changes nothing and mails nothing. */
export async function inviteByEmail(services: Services, invite: EmailInvite): Promise<string> {
  const { projectId, sender, email, origin } = invite;
  const now = services.now();
  const { id, mail } = await changeProject(services, projectId, async (trx, { project }) => {
    const present = await membershipOf(trx, projectId, email);
    if (present?.status === 'accepted') throw refusal('already_member');
    if (present?.status === 'invited') return { id: present.id, mail: null };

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
      mail: inviteMail(email, sender, project.name, origin),
    };
  });
  // The invite is in the inbox either way, so the reply does not wait for a mail server.
  if (mail) {
    services.mailer
      .send(mail)
      .catch((error: Error) => console.error(`An invite could not be mailed. Check SMTP_URL. ${error.message}`));
  }
  return id;
}
