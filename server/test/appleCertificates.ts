import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

/** Apple's verifier requires these extensions on the intermediate and the leaf certificate. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Issuer {
  name: string;
  privateKey: string;
}

function issueCertificate(name: string, extensions: object[], issuer?: Issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const fields = {
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
  };
  // jsrsasign's own ECDSA takes seconds inside Jest's sandbox.
  const content = Buffer.from(new KJUR.asn1.x509.TBSCertificate(fields).getEncodedHex(), 'hex');
  const sighex = sign('sha256', content, issuer?.privateKey ?? privateKey).toString('hex');
  const certificate = new KJUR.asn1.x509.Certificate({ ...fields, sighex });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** A new certificate chain in Apple's shape, which signs payloads as the App Store does. */
export function createCertificateAuthority(ocspUrl?: string) {
  const ocspExtensions = ocspUrl
    ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }]
    : [];
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: '0500' }, ...ocspExtensions],
    root,
  );
  const leaf = issueCertificate(
    'Test Leaf',
    [{ extname: LEAF_OID, extn: '0500' }, ...ocspExtensions],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload(payload: object): string {
      const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
