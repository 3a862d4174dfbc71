import type { NoticeKind } from '@team-gantt/core/api/notifications';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notice_devices: {
    session_id: string;
    user_id: string;
    language: string;
    kinds: NoticeKind[];
    push_token: string | null;
    updated_at: number;
  };
  /** A row for each device that is yet to be told. It holds ids alone: the words are read as it goes out. */
  notices: {
    id: Generated<string>;
    session_id: string;
    kind: NoticeKind;
    actor_id: string;
    project_id: string;
    /** The task or the conversation. */
    subject_id: string | null;
    /** The comment or the message. */
    post_id: string | null;
    /** How many assignments it stands for. */
    count: number;
    created_at: number;
    /** When to try the push. Null if the device takes it itself. */
    push_at: number | null;
    tries: Generated<number>;
  };
  /** Pushes that Expo has taken, until their receipts are read. */
  push_tickets: { id: string; push_token: string; sent_at: number; check_at: number };
}
