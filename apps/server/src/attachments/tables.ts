export type AttachmentTables = unknown;
