import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The page's own style elements, and the empty one to which React Native Web adds its rules by script. */
async function styleHashes(webRoot: string | undefined): Promise<string[]> {
  const page = webRoot ? await readFile(join(webRoot, 'index.html'), 'utf8') : '';
  // A browser hashes the text as it has parsed it, with no carriage returns.
  const styles = [...page.replaceAll('\r\n', '\n').matchAll(/<style[^>]*>(.*?)<\/style>/gs)].map(
    ([, text = '']) => text,
  );
  return ['', ...styles].map((text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`);
}

export async function addSecurityHeaders(
  app: FastifyInstance,
  { publicUrl }: Settings,
  webRoot?: string,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults upgrade requests to HTTPS, which breaks plain HTTP on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", ...(await styleHashes(webRoot))],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: 'deny' },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
}
