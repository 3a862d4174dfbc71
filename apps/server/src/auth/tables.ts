export interface AuthTables {
  users: { id: string; email: string; display_name: string; created_at: number };
  secrets: { name: string; value: string };
  sign_in_codes: {
    email: string;
    /** Null for an address that may not sign in, which is counted like any other. */
    hash: string | null;
    expires_at: number;
    tries: number;
    /** How many codes were asked for since `counted_since`. */
    sent: number;
    counted_since: number;
  };
  sessions: { id: string; user_id: string; device: string; created_at: number; last_used_at: number };
  passkeys: {
    id: string;
    user_id: string;
    /** Base64url, as is the key. */
    credential_id: string;
    public_key: string;
    counter: number;
    device: string;
    created_at: number;
    last_used_at: number | null;
  };
  /** Those for signing in have no user. */
  passkey_challenges: { challenge: string; user_id: string | null; expires_at: number };
}
