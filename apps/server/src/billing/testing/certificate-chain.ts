// oxlint-disable-next-line import/no-unassigned-import -- @peculiar/x509 needs it loaded first
import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

/** The extensions by which Apple's library knows its own certificates. */
const MARKS = { intermediate: '1.2.840.113635.100.6.2.1', leaf: '1.2.840.113635.100.6.11.1' };
const DER_NULL = new Uint8Array([5, 0]);

async function certify(name: string, extensions: Extension[], issuer?: { name: string; key: webcrypto.CryptoKey }) {
  const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    extensions,
  });
  return { name, key: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** A chain shaped like the App Store's. It names no OCSP responder, so nothing can be fetched to check it. */
export async function certificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await certify('Root', [authority]);
  const middle = await certify('Intermediate', [authority, new Extension(MARKS.intermediate, false, DER_NULL)], root);
  const leaf = await certify('Leaf', [new Extension(MARKS.leaf, false, DER_NULL)], middle);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object): Promise<string> =>
      new SignJWT({ signedDate: Date.now(), ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.key),
  };
}
