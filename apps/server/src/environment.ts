import { emailAddress } from '@team-gantt/core/api/account';
import envPaths from 'env-paths';
import { z } from 'zod';
import { storeEnvironment } from './billing/store-settings';

const PORT_RULE = 'a whole number from 0 to 65535';
const URL_RULE = 'an http or https address with no path, such as https://plan.example.com';
const PROXY_RULE = "true, or a list of the proxies' addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8";
const BUCKET_RULE = "a bucket's address with no keys in it, such as https://s3.eu-west-1.amazonaws.com/plans";
const SIGNUP_RULE = 'open, or a list such as ada@example.com,@example.org';
/** As Fastify names them. */
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const listOf = (item: z.ZodType, rule: string) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.length > 0 && items.every((each) => item.safeParse(each).success), rule);

const port = z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65535, PORT_RULE));
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'));
const addressOrDomain = z.string().refine((text) => emailAddress.safeParse(text.replace(/^@/, 'a@')).success);

/** Every setting. `--help` prints the descriptions and the defaults. */
export const environment = z.object({
  PORT: port.default(4280).describe('The port to listen on'),
  HOST: z.string().default('127.0.0.1').describe('The address to listen on'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: URL_RULE })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, URL_RULE)
    .optional()
    .describe('The origin at which people reach the server. Unset, it serves this machine alone'),
  TRUST_PROXY: z
    .union([z.stringbool().transform((on) => (on ? PRIVATE_NETWORKS : [])), listOf(proxy, PROXY_RULE)], PROXY_RULE)
    .default([])
    .describe('The proxies whose X-Forwarded-For is believed: addresses and ranges, or true for private ones'),
  DATA_DIR: z
    .string()
    .default(envPaths('team-gantt', { suffix: '' }).data)
    .describe('The folder of the embedded database and the attachments'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address such as postgres://user:password@host/database')
    .optional()
    .describe('A Postgres to use instead, as postgres://user:password@host/database'),
  S3_URL: z
    .url({ protocol: /^https?$/, error: BUCKET_RULE })
    .transform((text) => new URL(text))
    .refine((url) => url.href === url.origin + url.pathname, BUCKET_RULE)
    .optional()
    .describe('A bucket for the attachments, as https://host/bucket'),
  S3_ACCESS_KEY_ID: z.string().optional().describe("The id of that bucket's key"),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe("That key's secret"),
  S3_REGION: z.string().optional().describe("The bucket's region. Unset, it is read from S3_URL, or is us-east-1"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'an address such as smtps://user:password@mail.example.com' })
    .optional()
    .describe('The mail server, as smtps://user:password@host. Unset, sign-in codes are printed here'),
  MAIL_FROM: z
    .string()
    .refine((text) => emailAddress.safeParse(text).success, 'an e-mail address')
    .optional()
    .describe("The sender's address. Unset, it is no-reply at the public host"),
  BILLING: z
    .enum(['free', 'store'], 'free or store')
    .optional()
    .describe('free unlocks plans for whoever asks, and store sells them. Needed with PUBLIC_URL'),
  SIGNUP: z
    .string()
    .toLowerCase()
    .pipe(listOf(z.union([z.literal('open'), addressOrDomain]), SIGNUP_RULE))
    .refine((items) => items.length === 1 || !items.includes('open'), SIGNUP_RULE)
    .optional()
    .describe('Who may make an account: open, or addresses and @domains. Needed with PUBLIC_URL'),
  ATTACHMENT_QUOTA_GB: z
    .string()
    .regex(/^\d+(\.\d+)?$/, 'a number of gigabytes, such as 10')
    .transform(Number)
    .default(10)
    .describe("The most that the attachments in one owner's projects may hold"),
  LOG_REQUESTS: z
    .enum(['off', 'on'], 'off or on')
    .default('off')
    .describe("on logs each request's route, status and time"),
  METRICS_PORT: port.optional().describe('A port of its own for Prometheus to read /metrics at. Unset, there are none'),
  METRICS_HOST: z
    .string()
    .default('127.0.0.1')
    .describe('The address to serve metrics on. They need no token, so keep it private'),
  PUSH: z
    .enum(['off', 'expo'], 'off or expo')
    .default('off')
    .describe("expo sends phones their notifications through Expo's push service"),
  EXPO_ACCESS_TOKEN: z.string().optional().describe('The token for that service, if the Expo project requires one'),
  IOS_APP_IDS: listOf(
    z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/),
    'a list of team and bundle ids, such as ABCDE12345.app.teamgantt.planner',
  )
    .default([])
    .describe('The iOS builds that may use passkeys and open invite links, as TEAMID.bundle.id'),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'a package name')
    .default('app.teamgantt.planner')
    .describe("The Android build's package"),
  ANDROID_FINGERPRINTS: listOf(
    z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i),
    'a list of SHA-256 fingerprints, each 32 pairs of hex digits joined by colons',
  )
    .default([])
    .describe("The SHA-256 fingerprints of the Android builds' signing certificates"),
  ...storeEnvironment.shape,
});
