import type { I18n } from '@lingui/core';
import { CODE_MINUTES, type Account } from '@team-gantt/core/api/account';
import { quoted } from '../i18n/user-text';
import type { Mail } from './mailer';

const paragraphs = (...texts: string[]) => `${texts.join('\n\n')}\n`;

export const codeMail = (i18n: I18n, to: string, code: string): Mail => ({
  to,
  subject: i18n._('{code} is your Team Gantt sign-in code', { code }),
  text: paragraphs(
    i18n._('Your sign-in code is {code}', { code }),
    i18n._('It works once, within {minutes, plural, one {# minute} other {# minutes}}.', { minutes: CODE_MINUTES }),
    i18n._('If you did not ask for it, you can ignore this message.'),
  ),
  consoleLine: `Sign-in code for ${to}: ${code}`,
});

export const inviteMail = (i18n: I18n, to: string, sender: Account, projectName: string, origin: string): Mail => ({
  to,
  subject: i18n._('{email} invited you to a project on Team Gantt', { email: sender.email }),
  text: paragraphs(
    i18n._('{email}, who goes by “{name}”, invited you to the project “{project}”.', {
      email: sender.email,
      name: quoted(sender.displayName),
      project: quoted(projectName),
    }),
    `${i18n._('To accept or decline, sign in as {email} at', { email: to })}\n${origin}/invites`,
    i18n._('If you do not know the sender, you can ignore this message.'),
  ),
  consoleLine: `${to} has an invite waiting at ${origin}/invites`,
});
