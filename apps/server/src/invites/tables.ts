export interface InviteTables {
  invite_links: {
    id: string;
    project_id: string;
    /** SHA-256 of the secret, which is kept nowhere. */
    hash: string;
    created_at: number;
    expires_at: number;
    used_by: string | null;
  };
  /** Invites by e-mail, kept for a day to count them. */
  sent_invites: { sender_id: string; email: string; sent_at: number };
}
