import type { FastifyRequest } from 'fastify';

type Names = [RegExp, string][];

// The first match counts: each of these also claims to be some of those after it.
const BROWSERS: Names = [
  [/Edg(A|iOS)?\//, 'Edge'],
  [/Firefox\/|FxiOS\//, 'Firefox'],
  [/Chrome\/|CriOS\//, 'Chrome'],
  [/Safari\//, 'Safari'],
  [/^curl\//, 'curl'],
];
const SYSTEMS: Names = [
  [/Android|^okhttp\//, 'Android'],
  [/iPhone|iPad|CFNetwork\//, 'iOS'],
  [/Mac OS X/, 'macOS'],
  [/Windows/, 'Windows'],
  [/CrOS/, 'ChromeOS'],
  [/Linux/, 'Linux'],
];

/** A name by which a user can tell their sessions and passkeys apart, such as "Chrome, macOS". */
export function deviceOf({ body, headers }: FastifyRequest<{ Body: { device?: string } }>): string {
  const match = (names: Names) => names.find(([pattern]) => pattern.test(headers['user-agent'] ?? ''))?.[1] ?? [];
  return body.device ?? [BROWSERS, SYSTEMS].flatMap(match).join(', ');
}
