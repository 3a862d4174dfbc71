import type { I18n } from '@lingui/core';
import type { WordedNotice } from '@team-gantt/core/api/notifications';
import { excerpt, quoted } from '../i18n/user-text';
import type { Notice } from './read-notices';

/** At four bytes a character, these keep a push far under its 4,096 bytes. */
const TITLE_LENGTH = 100;
const TEXT_LENGTH = 240;

type Words = Omit<WordedNotice, 'id' | 'kind'>;

function words(i18n: I18n, notice: Notice): Words {
  const { projectId, subjectId, count, files } = notice;
  const name = quoted(notice.actor);
  const project = excerpt(notice.project, TITLE_LENGTH);
  const subject = excerpt(notice.subject, TITLE_LENGTH);
  const text =
    excerpt(notice.text, TEXT_LENGTH) || i18n._('{files, plural, one {Sent a file} other {Sent # files}}', { files });
  const signed = i18n._('{name}: {text}', { name, text: quoted(text, TEXT_LENGTH) });

  switch (notice.kind) {
    case 'invite':
      return {
        title: project,
        body: i18n._('{name} ({email}) invited you to this project.', { name, email: notice.actorEmail }),
        destination: { to: 'invites' },
      };
    case 'assignment':
      return count === 1
        ? {
            title: project,
            body: i18n._('{name} assigned “{task}” to you.', { name, task: quoted(subject) }),
            destination: { to: 'task', projectId, taskId: subjectId },
          }
        : {
            title: project,
            body: i18n._('{name} assigned {count, plural, one {# task} other {# tasks}} to you.', { name, count }),
            destination: { to: 'project', projectId },
          };
    case 'comment':
      return {
        title: subject,
        body: signed,
        destination: { to: 'task', projectId, taskId: subjectId, tab: 'comments' },
      };
    case 'message':
      return {
        title: notice.isGroup ? subject || project : excerpt(notice.actor, TITLE_LENGTH),
        body: notice.isGroup ? signed : text,
        destination: { to: 'chat', conversationId: subjectId },
      };
  }
}

export const wordNotice = (i18n: I18n, notice: Notice): WordedNotice => ({
  id: notice.id,
  kind: notice.kind,
  ...words(i18n, notice),
});
