import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Account } from '@team-gantt/core/api/account';
import type { z } from 'zod';
import type { Services } from '../../services';
import { ACCOUNT_COLUMNS } from '../users';
import { refusePasskey, type assertion } from './answers';
import { CHALLENGE_MS, keepChallenge, spendChallenge } from './challenges';
import type { RelyingParty } from './relying-party';

/** They name no account and no credential: the device offers the passkeys that it has for the domain. */
export async function signInOptions(services: Services, party: RelyingParty) {
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    timeout: CHALLENGE_MS,
    userVerification: 'required',
  });
  await keepChallenge(services, options.challenge, null);
  return options;
}

/** The account whose passkey gave this answer. */
export async function ownerOf(
  services: Services,
  party: RelyingParty,
  answer: z.infer<typeof assertion>,
): Promise<Account> {
  const { db, now } = services;
  const found = await db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.user_id')
    .select(['public_key', 'counter', ...ACCOUNT_COLUMNS])
    .where('credential_id', '=', answer.id)
    .executeTakeFirst();
  const { public_key, counter, ...account } = found ?? refusePasskey('This server does not know it. Sign in by code.');

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...answer, clientExtensionResults: {} },
    credential: { id: answer.id, publicKey: isoBase64URL.toBuffer(public_key), counter },
    expectedChallenge: (challenge) => spendChallenge(services, challenge, null),
    expectedOrigin: party.origins,
    expectedRPID: party.id,
  }).catch(refusePasskey);
  if (!verified) refusePasskey('Its signature is wrong.');

  await db
    .updateTable('passkeys')
    .set({ counter: authenticationInfo.newCounter, last_used_at: now() })
    .where('credential_id', '=', answer.id)
    .execute();
  return account;
}
