import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { parseConfig } from '../src/config';
import { createProductionStores, storeConfigShape } from '../src/stores/productionStores';
import { createCertificateAuthority } from './appleCertificates';

const directory = mkdtempSync(path.join(tmpdir(), 'store-config-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFile(name: string, content: string | Buffer): string {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return filePath;
}

function parseStoreConfig(serviceAccountKey: string) {
  return parseConfig(z.object(storeConfigShape), {
    APPLE_BUNDLE_ID: 'com.example.app',
    APPLE_APP_ID: '1234',
    APPLE_ROOT_CERTIFICATES: writeFile('root.cer', createCertificateAuthority().rootCertificate),
    GOOGLE_PACKAGE_NAME: 'com.example.app',
    GOOGLE_SERVICE_ACCOUNT_KEY: writeFile('key.json', serviceAccountKey),
  });
}

// Both stores refuse this proof by its form, before any request.
test.each(['apple', 'google'] as const)(
  'the production %s store refuses a dev proof',
  async (store) => {
    const config = parseStoreConfig('{"client_email": "a@example.com", "private_key": "key"}');
    expect(await createProductionStores(config)[store].verifyProof('purchased:alex')).toBe(
      'invalid',
    );
  },
);

test('a malformed key file is named, and its content is not printed', () => {
  expect(() => parseStoreConfig('{"private_key": secret')).toThrow(
    /^GOOGLE_SERVICE_ACCOUNT_KEY: "[^"]+" must name a readable JSON key file$/,
  );
});
