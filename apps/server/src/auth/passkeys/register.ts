import { randomUUID } from 'node:crypto';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Account } from '@team-gantt/core/api/account';
import type { z } from 'zod';
import { HttpError } from '../../http/errors';
import type { Services } from '../../services';
import type { AuthTables } from '../tables';
import { refusePasskey, type registration } from './answers';
import { CHALLENGE_MS, keepChallenge, spendChallenge } from './challenges';
import type { RelyingParty } from './relying-party';

const MOST_PASSKEYS = 20;
/** EdDSA, ES256 and RS256. Named, so that a passkey does not depend on the Node version that registered it. */
const ALGORITHMS = [-8, -7, -257];

async function credentialsWithRoom({ db }: Services, userId: string) {
  const credentials = await db
    .selectFrom('passkeys')
    .select('credential_id as id')
    .where('user_id', '=', userId)
    .execute();
  if (credentials.length < MOST_PASSKEYS) return credentials;
  throw new HttpError(409, 'too_many_passkeys', `An account may have ${MOST_PASSKEYS} passkeys. Remove one first.`);
}

export async function registrationOptions(services: Services, party: RelyingParty, user: Account) {
  const options = await generateRegistrationOptions({
    rpName: 'Team Gantt',
    rpID: party.id,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_MS,
    excludeCredentials: await credentialsWithRoom(services, user.id),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  await keepChallenge(services, options.challenge, user.id);
  return options;
}

async function verify(services: Services, party: RelyingParty, userId: string, answer: z.infer<typeof registration>) {
  // None was asked for, and checking a chain would fetch revocation lists from wherever its certificates say.
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(answer.response.attestationObject));
  if (!['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c')) {
    throw new Error('Attestation certificates are not accepted.');
  }
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...answer, clientExtensionResults: {} },
    expectedChallenge: (challenge) => spendChallenge(services, challenge, userId),
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    supportedAlgorithmIDs: ALGORITHMS,
  });
  if (!registrationInfo) throw new Error('Its signature is wrong.');
  if (registrationInfo.credential.id !== answer.id) throw new Error('It names two different ids.');
  return registrationInfo.credential;
}

export async function registerPasskey(
  services: Services,
  party: RelyingParty,
  { userId, device, answer }: { userId: string; device: string; answer: z.infer<typeof registration> },
): Promise<AuthTables['passkeys']> {
  await credentialsWithRoom(services, userId);
  const { id, publicKey, counter } = await verify(services, party, userId, answer).catch(refusePasskey);
  const added = await services.db
    .insertInto('passkeys')
    .values({
      id: randomUUID(),
      user_id: userId,
      credential_id: id,
      public_key: isoBase64URL.fromBuffer(publicKey),
      counter,
      device,
      created_at: services.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return added ?? refusePasskey('It is registered already.');
}
