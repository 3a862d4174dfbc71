/** Why no passkey came back. Browsers do not tell a cancelled prompt from one that found no passkey. */
export type PasskeyFailure = 'cancelled' | 'none' | 'exists' | 'failed';

export class PasskeyError extends Error {
  readonly failure: PasskeyFailure;

  constructor(failure: PasskeyFailure, cause?: unknown) {
    super(`Passkey: ${failure}`, { cause });
    this.failure = failure;
  }
}

/** Options and answers are WebAuthn's JSON, which passes unread between the server and the system. */
export interface Passkeys {
  worksWith(serverUrl: string): boolean;
  create(options: unknown): Promise<unknown>;
  get(options: unknown): Promise<unknown>;
}

/** A passkey is bound to a domain name, never to an IP address. */
export const hasDomainName = ({ hostname }: URL): boolean => !/^[\d.]+$|:/.test(hostname);
