import type { FastifyRequest } from 'fastify';
import type { Settings } from '../../settings';

export interface RelyingParty {
  /** The domain to which passkeys are tied. */
  id: string;
  /** From where they may be used. An iPhone app speaks as `https://` and the domain. */
  origins: string[];
}

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export function relyingParty(settings: Settings, { headers }: FastifyRequest): RelyingParty {
  const { publicUrl, androidFingerprints, iosAppIds } = settings;
  // Without PUBLIC_URL only local Hosts get this far, and browsers refuse passkeys on a bare IP address.
  const site = new URL(publicUrl ?? `http://localhost:${new URL(`http://${headers.host}`).port}`);
  const ios = iosAppIds.length > 0 ? [`https://${site.hostname}`] : [];
  return { id: site.hostname, origins: [site.origin, ...ios, ...androidFingerprints.map(androidOrigin)] };
}
