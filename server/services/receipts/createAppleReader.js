import { X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Apple's root also vouches for certificates whose keys other people hold. These extensions mark
// the chain that signs App Store transactions.
const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

// Node's certificates do not show their extensions.
const hasMark = (certificate, mark) =>
  new x509.X509Certificate(certificate.raw).getExtension(mark) !== null;

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = (certificate, time) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

/** Reads StoreKit 2 transactions: each a JWS that carries its chain of certificates. */
export function createAppleReader(rootCertificate) {
  const root = new X509Certificate(rootCertificate);

  return async jws => {
    const [signer, intermediate] = decodeProtectedHeader(jws)
      .x5c.slice(0, 2)
      .map(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
    const transaction = decodeJwt(jws);

    // A region is bought for good, so the chain counts as of the day when it signed.
    const isAppStoreChain =
      isIssuedBy(intermediate, root) &&
      isIssuedBy(signer, intermediate) &&
      hasMark(intermediate, INTERMEDIATE_MARK) &&
      hasMark(signer, SIGNER_MARK) &&
      [signer, intermediate, root].every(each => isValidAt(each, transaction.signedDate));
    if (!isAppStoreChain) throw new Error('The certificates are not the App Store’s.');
    await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });

    return {
      appId: transaction.bundleId,
      productId: transaction.productId,
      expiresAt: transaction.expiresDate ?? null,
      isPaid: transaction.revocationDate === undefined,
    };
  };
}
