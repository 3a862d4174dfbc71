import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from '@simplewebauthn/browser';
import { hasDomainName, PasskeyError, type PasskeyFailure, type Passkeys } from './passkeys.types';

const FAILURES: Partial<Record<string, PasskeyFailure>> = {
  NotAllowedError: 'none',
  AbortError: 'cancelled',
  InvalidStateError: 'exists',
};

function explain(error: Error): never {
  throw new PasskeyError(FAILURES[error.name] ?? 'failed', error);
}

export const passkeys: Passkeys = {
  // Over plain HTTP the browser offers no WebAuthn, except on localhost.
  worksWith: (serverUrl) => browserSupportsWebAuthn() && hasDomainName(new URL(serverUrl)),
  create: (options) => startRegistration({ optionsJSON: options as CreationOptions }).catch(explain),
  get: (options) => startAuthentication({ optionsJSON: options as RequestOptions }).catch(explain),
};
