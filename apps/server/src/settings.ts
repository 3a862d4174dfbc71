import { resolve } from 'node:path';
import type { z } from 'zod';
import type { S3Settings } from './attachments/s3-request';
import { storeSettings, type StoreSettings } from './billing/store-settings';
import { environment } from './environment';
import { isLoopback } from './loopback';
import { SetupError } from './setup-error';

export interface Settings {
  port: number;
  host: string;
  /** The origin at which others reach the server. Without one, it serves this machine alone. */
  publicUrl: string | undefined;
  /** The addresses of the proxies whose forwarding headers are believed. */
  trustProxy: string[];
  dataDir: string;
  databaseUrl: string | undefined;
  /** Where attachments are kept, if not in the data folder. */
  s3: S3Settings | undefined;
  logRequests: boolean;
  metrics: { host: string; port: number } | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  billing: 'free' | 'store';
  stores: StoreSettings;
  /** Who may make an account: anyone, or these addresses and `@domains`. */
  signup: 'open' | string[];
  /** The phone builds that may use this server's passkeys. */
  iosAppIds: string[];
  androidPackage: string;
  androidFingerprints: string[];
  /** The most that the attachments in one owner's projects may hold. */
  attachmentQuotaBytes: number;
  /** Whether phones are notified, through Expo's push service. */
  push: 'off' | 'expo';
  expoAccessToken: string | undefined;
}

/** These hold passwords, so no message repeats them. */
const SECRET = ['DATABASE_URL', 'SMTP_URL', 'S3_URL'];

type Values = z.infer<typeof environment>;

function s3Settings({ S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION }: Values): S3Settings | undefined {
  if (!S3_URL) return undefined;
  if (!S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY)
    throw new SetupError('With S3_URL, also set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  return {
    url: S3_URL.href.replace(/\/$/, ''),
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    region: S3_REGION,
  };
}

function checkTogether({ HOST, PUBLIC_URL, SMTP_URL, TRUST_PROXY, BILLING, SIGNUP }: Values) {
  if (PUBLIC_URL) {
    if (BILLING && SIGNUP) return;
    throw new SetupError(
      'PUBLIC_URL opens the server to others, so also set BILLING (free or store) and SIGNUP (open, or a list of addresses and @domains).',
    );
  }
  const reason = [
    !isLoopback(HOST) && `HOST=${HOST} is not a loopback address`,
    SMTP_URL && 'SMTP_URL sends mail to other people',
    TRUST_PROXY.length > 0 && 'TRUST_PROXY lets a proxy in',
  ].find(Boolean);
  if (reason) throw new SetupError(`${reason}, so set PUBLIC_URL to the address that people will use.`);
}

/** A setting that is empty counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} must be ${message}${SECRET.includes(name) ? '' : `, not ${JSON.stringify(env[name])}`}.`;
    });
    throw new SetupError([...new Set(faults)].join(' '));
  }
  const values = parsed.data;
  checkTogether(values);
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL?.origin,
    trustProxy: values.TRUST_PROXY,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    s3: s3Settings(values),
    logRequests: values.LOG_REQUESTS === 'on',
    metrics: values.METRICS_PORT === undefined ? undefined : { host: values.METRICS_HOST, port: values.METRICS_PORT },
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? `no-reply@${values.PUBLIC_URL?.hostname ?? 'localhost'}`,
    billing: values.BILLING ?? 'free',
    stores: storeSettings(values, values.ANDROID_PACKAGE),
    signup: !values.SIGNUP || values.SIGNUP.includes('open') ? 'open' : values.SIGNUP,
    attachmentQuotaBytes: Math.round(values.ATTACHMENT_QUOTA_GB * 1024 ** 3),
    push: values.PUSH,
    expoAccessToken: values.EXPO_ACCESS_TOKEN,
    iosAppIds: values.IOS_APP_IDS,
    androidPackage: values.ANDROID_PACKAGE,
    androidFingerprints: values.ANDROID_FINGERPRINTS.map((each) => each.toUpperCase()),
  };
}
