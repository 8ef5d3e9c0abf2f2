import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { createFakeStores } from '../../dev/server/fakeStores';
import { verifyPurchase } from '../../src/adapters/server/entitlementRequests';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import { startTestServer, type TestServer } from '../../test/support/startTestServer';
import { parseConfig } from '../src/config';
import { createProductionStores, storeConfigShape } from '../src/stores/productionStores';
import { createCertificateAuthority } from './appleCertificates';
import { PACKAGE_NAME, startGooglePlayMock } from './googlePlayMock';

const directory = mkdtempSync(path.join(tmpdir(), 'store-config-'));
const SERVICE_ACCOUNT_KEY = JSON.stringify({
  client_email: 'server@example.com',
  private_key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
});

let googlePlay: Awaited<ReturnType<typeof startGooglePlayMock>>;
let server: TestServer;

function writeFile(name: string, content: string | Buffer): string {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return filePath;
}

function parseStoreConfig(serviceAccountKey = SERVICE_ACCOUNT_KEY) {
  return parseConfig(z.object(storeConfigShape), {
    APPLE_BUNDLE_ID: 'com.example.app',
    APPLE_APP_ID: '1234',
    APPLE_ROOT_CERTIFICATES: writeFile('root.cer', createCertificateAuthority().rootCertificate),
    GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_SERVICE_ACCOUNT_KEY: writeFile('key.json', serviceAccountKey),
  });
}

function createStores() {
  return createProductionStores(parseStoreConfig(), googlePlay.fetchFromMock);
}

beforeAll(async () => {
  googlePlay = await startGooglePlayMock();
  googlePlay.state.purchases.set('paid-token', {
    productLineItem: [{ productId: 'pro_unlock' }],
    purchaseStateContext: { purchaseState: 'PURCHASED' },
  });
  server = await startTestServer({ stores: createStores() });
});
afterEach(() => {
  googlePlay.state.failure = null;
});
afterAll(async () => {
  await server.stop();
  await googlePlay.stop();
  rmSync(directory, { recursive: true });
});

test('a server with the production stores is healthy', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test.each(['apple', 'google'] as const)(
  'the production %s store refuses a dev proof',
  async (store) => {
    const response = await verifyPurchase(server.createClient(), {
      store,
      proof: 'purchased:alex',
    });
    expect(response).toMatchObject({ owned: false, reason: 'invalid' });
  },
);

test('a Google proof is verified with the token that the service account signed in for', async () => {
  const response = await verifyPurchase(server.createClient(), {
    store: 'google',
    proof: 'paid-token',
  });
  expect(response).toMatchObject({ owned: true });
  expect(googlePlay.state.authorizationHeaders.at(-1)).toBe('Bearer issued-token');
});

test('the 400 of a refused service account is retryable', async () => {
  googlePlay.state.failure = {
    urlPart: '/token',
    statusCode: 400,
    body: { error: 'invalid_grant' },
  };
  await expect(createStores().google.verifyProof('paid-token')).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

describe('while Google is unreachable', () => {
  const throwConnectionError = () => Promise.reject(new TypeError('fetch failed'));

  function startServerWithFetch(sendRequest: typeof fetch) {
    const { google } = createProductionStores(parseStoreConfig(), sendRequest);
    return startTestServer({ stores: { ...createFakeStores(), google } });
  }

  test('sync does not wait for the poll at start-up', async () => {
    const timeoutEvent = Promise.withResolvers<null>();
    const otherServer = await startServerWithFetch(() =>
      timeoutEvent.promise.then(throwConnectionError),
    );
    try {
      const service = createSyncService(await otherServer.createBuyerClient());
      expect(await service.pull(null)).toMatchObject({ records: [] });
    } finally {
      timeoutEvent.resolve(null);
      await otherServer.stop();
    }
  });

  test('the failed poll at start-up is logged', async () => {
    const otherServer = await startServerWithFetch(throwConnectionError);
    await otherServer.stop();
    expect(otherServer.logLines).toEqual([expect.stringContaining('maintenance job failed')]);
  });

  test('the sign-in is attempted once', async () => {
    const sendRequest = jest.fn(throwConnectionError);
    const { google } = createProductionStores(parseStoreConfig(), sendRequest);
    await expect(google.verifyProof('paid-token')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['invalid JSON', '{"private_key": secret'],
  ['no RSA key', '{"client_email": "server@example.com", "private_key": "secret"}'],
])('a key file with %s is named, and its content is not printed', (_, content) => {
  expect(() => parseStoreConfig(content)).toThrow(
    /^GOOGLE_SERVICE_ACCOUNT_KEY: "[^"]+" must name a readable JSON key file$/,
  );
});
