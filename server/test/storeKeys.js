/** An App Store and a Google Play of the tests' own, which sign with keys made on the spot. */

import { generateKeyPairSync, sign, subtle } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { appleReceipt, googleReceipt } from '@radblatt/shared/api/packages.js';
import { SignJWT } from 'jose';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issue({
  name,
  issuer,
  mark,
  isAuthority = true,
  notAfter = new Date('2049-01-01'),
}) {
  const keys = await subtle.generateKey(ECDSA, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ECDSA,
    extensions: [
      new x509.BasicConstraintsExtension(isAuthority),
      ...(mark ? [new x509.Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, certificate, privateKey: keys.privateKey };
}

/** `flaws.intermediate` and `flaws.signer` change how those certificates are issued. */
export async function createAppStore(flaws = {}) {
  const root = await issue({ name: 'Root' });
  const intermediate = await issue({
    name: 'Intermediate',
    issuer: root,
    mark: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const signer = await issue({
    name: 'Signer',
    issuer: intermediate,
    mark: '1.2.840.113635.100.6.11.1',
    isAuthority: false,
    ...flaws.signer,
  });
  const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),

    async receiptFor(transaction) {
      const jws = await new SignJWT({
        bundleId: 'app.radblatt',
        signedDate: Date.now(),
        ...transaction,
      })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(signer.privateKey);
      return appleReceipt(jws);
    },
  };
}

export function createGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),

    receiptFor(purchase) {
      const originalJson = JSON.stringify({
        packageName: 'app.radblatt',
        purchaseState: 0,
        ...purchase,
      });
      const signature = sign('sha1', Buffer.from(originalJson), privateKey).toString('base64');
      return googleReceipt({ originalJson, signature });
    },
  };
}
