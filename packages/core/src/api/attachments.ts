export const attachmentPath = (projectId: string, id: string): string => `/attachments/${projectId}/${id}`;

/** The code of the 404 for a file whose post has arrived before its bytes. */
export const NOT_UPLOADED = 'not_uploaded';

/** The code of the 413 for a file that the project's owner has no room for. */
export const QUOTA_FULL = 'quota_full';
