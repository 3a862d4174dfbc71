import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { DraftProblem } from '@/data/attachments/draft';
import { SOURCE_IMAGE_BYTES } from '@/data/attachments/prepare';
import type { DownloadFailure } from '@/data/attachments/replies';
import type { UploadFailure } from '@/data/attachments/shelf';

export function formatBytes(bytes: number): string {
  // Rounded up, so that a file just past a limit never reads as the limit itself.
  const kilobytes = Math.ceil(bytes / 1024);
  const size = i18n.number(kilobytes < 1000 ? kilobytes : Math.ceil(kilobytes / 102.4) / 10);
  return kilobytes < 1000 ? t`${size} KB` : t`${size} MB`;
}

/** Such as PDF. Empty if the name does not say. */
export const extensionOf = (name: string): string => /.\.([a-z\d]{1,5})$/i.exec(name)?.[1]?.toUpperCase() ?? '';

export function describeTooMany(left: number): string {
  const limit = LIMITS.attachmentsPerPost;
  return plural(left, {
    one: `You can attach up to ${limit} files at once, so # was left out.`,
    other: `You can attach up to ${limit} files at once, so # were left out.`,
  });
}

export function describeDraftProblem(problem: DraftProblem, name: string): string {
  switch (problem) {
    case 'too_large':
    case 'image_too_large': {
      const limit = formatBytes(problem === 'too_large' ? LIMITS.attachmentBytes : SOURCE_IMAGE_BYTES);
      return t`${name} is over the limit of ${limit}.`;
    }
    case 'unreadable':
      return t`${name} could not be read. If it is a folder, zip it first.`;
    case 'unreadable_image':
      return t`${name} is an image that cannot be opened here. Save it as JPEG or PNG, and attach that.`;
    case 'full':
      return t`There is no room on this device for ${name}. Free some space, and attach it again.`;
    case 'failed':
    case 'newer':
      return t`${name} could not be kept on this device. Attach it again.`;
  }
}

export function describeUploadFailure(failure: UploadFailure): string {
  switch (failure) {
    case 'unreachable':
      return t`The connection broke off.`;
    case 'server':
      return t`The server could not store it.`;
    case 'plan':
      return t`Attachments need Pro.`;
    case 'quota':
      return t`The project’s owner is out of room for files.`;
    case 'too_large':
      return t`It is too large for the server.`;
    case 'forbidden':
      return t`You can no longer add it to this project.`;
    case 'lost':
      return t`It is no longer on this device. Attach it again.`;
  }
}

export function describeDownloadFailure(failure: DownloadFailure): string {
  switch (failure) {
    case 'waiting':
      return t`Waiting for the upload`;
    case 'unreachable':
      return t`Waiting for a connection`;
    case 'gone':
      return t`Not available`;
  }
}
