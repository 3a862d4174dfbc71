import type { Attachment, CopiedFrom } from '@team-gantt/core/model/posts';
import type { ColumnType, Generated } from 'kysely';

type Json<T> = ColumnType<T, string, string>;

export interface ChatTables {
  conversations: {
    id: string;
    project_id: string;
    kind: 'direct' | 'group';
    name: string;
    epoch: string;
    seq: number;
    /** The `n` of its last message. */
    length: number;
    created_at: number;
    /** The seq, in an earlier epoch, of the newest name and members that it has. */
    restored_seq: Generated<number>;
  };
  conversation_members: {
    conversation_id: string;
    user_id: string;
    /** False once they have left it or its project. */
    active: boolean;
    read_to: number;
    muted: boolean;
  };
  messages: {
    conversation_id: string;
    n: number;
    id: string;
    seq: number;
    sender_id: string;
    body: string;
    attachments: Json<Attachment[]>;
    copied_from: ColumnType<CopiedFrom | null, string | null, never>;
    created_at: number;
    deleted_at: number | null;
  };
}
