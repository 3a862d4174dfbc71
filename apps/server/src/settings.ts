import { resolve } from 'node:path';
import { emailAddress } from '@team-gantt/core/api/account';
import envPaths from 'env-paths';
import { z } from 'zod';
import { storeEnvironment, storeSettings, type StoreSettings } from './billing/store-settings';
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

const PORT_RULE = 'a whole number from 0 to 65535';
const URL_RULE = 'an http or https address with no path, such as https://plan.example.com';
const PROXY_RULE = "true, or a list of the proxies' addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8";
const SIGNUP_RULE = 'open, or a list such as ada@example.com,@example.org';
/** As Fastify names them. */
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];
/** These hold passwords, so no message repeats them. */
const SECRET = ['DATABASE_URL', 'SMTP_URL'];

const listOf = (item: z.ZodType, rule: string) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.length > 0 && items.every((each) => item.safeParse(each).success), rule);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'));
const addressOrDomain = z.string().refine((text) => emailAddress.safeParse(text.replace(/^@/, 'a@')).success);

const environment = storeEnvironment.extend({
  PORT: z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65535, PORT_RULE)).default(4280),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: URL_RULE })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, URL_RULE)
    .optional(),
  TRUST_PROXY: z
    .union([z.stringbool().transform((on) => (on ? PRIVATE_NETWORKS : [])), listOf(proxy, PROXY_RULE)], PROXY_RULE)
    .default([]),
  DATA_DIR: z.string().default(envPaths('team-gantt', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address such as postgres://user:password@host/database')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'an address such as smtps://user:password@mail.example.com' })
    .optional(),
  MAIL_FROM: z
    .string()
    .refine((text) => emailAddress.safeParse(text).success, 'an e-mail address')
    .optional(),
  BILLING: z.enum(['free', 'store'], 'free or store').optional(),
  SIGNUP: z
    .string()
    .toLowerCase()
    .pipe(listOf(z.union([z.literal('open'), addressOrDomain]), SIGNUP_RULE))
    .refine((items) => items.length === 1 || !items.includes('open'), SIGNUP_RULE)
    .optional(),
  ATTACHMENT_QUOTA_GB: z
    .string()
    .regex(/^\d+(\.\d+)?$/, 'a number of gigabytes, such as 10')
    .transform(Number)
    .default(10),
  PUSH: z.enum(['off', 'expo'], 'off or expo').default('off'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  IOS_APP_IDS: listOf(
    z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/),
    'a list of team and bundle ids, such as ABCDE12345.app.teamgantt.planner',
  ).default([]),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'a package name')
    .default('app.teamgantt.planner'),
  ANDROID_FINGERPRINTS: listOf(
    z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i),
    'a list of SHA-256 fingerprints, each 32 pairs of hex digits joined by colons',
  ).default([]),
});

function checkTogether({ HOST, PUBLIC_URL, SMTP_URL, TRUST_PROXY, BILLING, SIGNUP }: z.infer<typeof environment>) {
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
