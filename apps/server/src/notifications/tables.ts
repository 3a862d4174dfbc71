export type NotificationTables = unknown;
