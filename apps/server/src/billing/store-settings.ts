import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from '../setup-error';

export interface AppleSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  keyFile: string;
  rootFile: string;
  /** A stand-in for Apple's servers. With one, nothing else is contacted, not even to check certificates. */
  apiUrl: string | undefined;
}

export interface GoogleSettings {
  packageName: string;
  keyFile: string;
  apiUrl: string;
}

export interface StoreSettings {
  apple: AppleSettings | undefined;
  google: GoogleSettings | undefined;
  /** Whether sandbox and licence testers' purchases count. */
  acceptTests: boolean;
}

const address = z.url({ protocol: /^https?$/, error: 'an http or https address' });

export const storeEnvironment = z.object({
  APPLE_BUNDLE_ID: z.string().default('app.teamgantt.planner').describe("The iOS build's bundle id"),
  APPLE_APP_ID: z
    .string()
    .regex(/^\d+$/, "the app's numeric Apple ID")
    .transform(Number)
    .optional()
    .describe("The app's numeric Apple ID. It and the next four verify App Store purchases"),
  APPLE_ISSUER_ID: z.string().optional().describe('The issuer of an In-App Purchase key'),
  APPLE_KEY_ID: z.string().optional().describe("That key's id"),
  APPLE_KEY_FILE: z.string().optional().describe("That key's .p8 file"),
  APPLE_ROOT_FILE: z.string().optional().describe('The certificate Apple Root CA - G3, as DER or PEM'),
  APPLE_API_URL: address.optional().describe("A stand-in to ask instead of Apple's servers"),
  GOOGLE_KEY_FILE: z
    .string()
    .optional()
    .describe('The JSON key of a service account that verifies Google Play purchases'),
  GOOGLE_API_URL: address.default('https://androidpublisher.googleapis.com').describe('Where to ask about them'),
  TEST_PURCHASES: z
    .enum(['refuse', 'accept'], 'refuse or accept')
    .default('refuse')
    .describe("accept counts sandbox and testers' purchases, which cost nothing"),
});

type Values = z.infer<typeof storeEnvironment>;

const APPLE_NEEDS = ['APPLE_APP_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE', 'APPLE_ROOT_FILE'] as const;

function appleSettings(values: Values): AppleSettings | undefined {
  const missing = APPLE_NEEDS.filter((name) => values[name] === undefined);
  if (missing.length === APPLE_NEEDS.length) return undefined;
  if (missing.length > 0) throw new SetupError(`To verify App Store purchases, also set ${missing.join(', ')}.`);
  const given = values as { [Name in (typeof APPLE_NEEDS)[number]]: NonNullable<Values[Name]> };
  return {
    bundleId: values.APPLE_BUNDLE_ID,
    appId: given.APPLE_APP_ID,
    issuerId: given.APPLE_ISSUER_ID,
    keyId: given.APPLE_KEY_ID,
    keyFile: given.APPLE_KEY_FILE,
    rootFile: given.APPLE_ROOT_FILE,
    apiUrl: values.APPLE_API_URL,
  };
}

export function storeSettings(values: Values, packageName: string): StoreSettings {
  const keyFile = values.GOOGLE_KEY_FILE;
  return {
    apple: appleSettings(values),
    google: keyFile === undefined ? undefined : { packageName, keyFile, apiUrl: values.GOOGLE_API_URL },
    acceptTests: values.TEST_PURCHASES === 'accept',
  };
}

/** Reads the file that a setting names. The message never quotes the file, which may hold a key. */
export function readSettingFile<T>(name: string, path: string, holds: string, parse: (bytes: Buffer) => T): T {
  try {
    return parse(readFileSync(path));
  } catch (error) {
    const cause = error instanceof Error && 'syscall' in error ? error.message : `${path} is something else`;
    throw new SetupError(`${name} must name ${holds} (${cause}).`);
  }
}
