export interface AttachmentTables {
  /** Made by whichever comes first, the upload or the post. Whoever writes or removes the file locks this row. */
  attachments: {
    project_id: string;
    id: string;
    /** The project's owner, whose quota it counts against. */
    owner_id: string;
    uploader_id: string;
    /** These four are null until a post names it. */
    parent_type: 'comment' | 'message' | null;
    parent_id: string | null;
    conversation_id: string | null;
    name: string | null;
    /** These three are null until the file is stored. */
    bytes: number | null;
    sha256: string | null;
    served_as: string | null;
    created_at: number;
    /** When a sweep first found its task or project deleted. */
    hidden_at: number | null;
  };
  /** The sum of `bytes` over an owner's attachments. */
  attachment_usage: { owner_id: string; bytes: number };
}
