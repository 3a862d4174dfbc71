export const attachments: string[] = [];
