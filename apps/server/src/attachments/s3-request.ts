import { request as overHttp, type IncomingMessage } from 'node:http';
import { request as overHttps } from 'node:https';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

export interface S3Settings {
  /** The bucket's address, with no closing slash. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string | undefined;
}

/** `code` is S3's, such as AccessDenied, or the system's, such as ECONNREFUSED. */
export class S3Error extends Error {
  override name = 'S3Error';
  constructor(readonly code: string) {
    super(`The bucket at S3_URL cannot be used (${code}).`);
  }
}

const ANSWER_MS = 30_000;
/** A download moves at its reader's pace. */
const READER_MS = 120_000;

const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });
const failure = z.object({ Error: z.object({ Code: z.string() }) });

const asS3Error = (error: NodeJS.ErrnoException): never => {
  throw new S3Error(error.code ?? error.name);
};

/** A reply's XML. A copy that fails late says so here, under a status of 200. */
export async function readReply(reply: IncomingMessage): Promise<unknown> {
  const content: unknown = await text(reply)
    .then((xml): unknown => parser.parse(xml))
    .catch(asS3Error);
  const code = failure.safeParse(content).data?.Error.Code;
  if (code || (reply.statusCode ?? 0) >= 300) throw new S3Error(code ?? `HTTP ${reply.statusCode}`);
  return content;
}

/** Through `node:http`, as `fetch` cannot give up on a silent peer without also limiting a slow transfer. */
export async function s3Request(
  { url: bucket, ...keys }: S3Settings,
  method: string,
  path: string,
  { headers, body }: { headers?: Record<string, string>; body?: Readable } = {},
): Promise<IncomingMessage> {
  const signed = await new AwsV4Signer({ ...keys, service: 's3', method, url: bucket + path, headers }).sign();
  const send = signed.url.protocol === 'https:' ? overHttps : overHttp;
  return new Promise<IncomingMessage>((resolve, reject) => {
    const request = send(signed.url, { method, headers: Object.fromEntries(signed.headers), timeout: ANSWER_MS });
    request.on('response', (reply) => resolve(reply.setTimeout(READER_MS)));
    request.on('timeout', () => request.destroy(new S3Error('ETIMEDOUT')));
    request.on('error', reject);
    if (body) pipeline(body, request).catch(reject);
    else request.end();
  }).catch(asS3Error);
}
