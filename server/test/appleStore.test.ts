import fastify from 'fastify';
import { randomUUID } from 'node:crypto';
import { createFakeStores } from '../../dev/server/fakeStores';
import {
  fetchCurrentEntitlement,
  verifyPurchase,
} from '../../src/adapters/server/entitlementRequests';
import { startTestServer, type TestServer } from '../../test/support/startTestServer';
import { createAppleStore } from '../src/stores/appleStore';
import { createCertificateAuthority } from './appleCertificates';

const BUNDLE_ID = 'com.example.shiftplanner';
const APP_APPLE_ID = 1234;
const PURCHASE_DATE = Date.parse('2027-01-10T00:00:00Z');
const REFUND_DATE = Date.parse('2027-01-12T00:00:00Z');
const REVERSAL_DATE = Date.parse('2027-01-14T00:00:00Z');

const authority = createCertificateAuthority();
let server: TestServer;

function createStore({ rootCertificate }: typeof authority, enableOnlineChecks: boolean) {
  return createAppleStore({
    rootCertificates: [rootCertificate],
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    enableOnlineChecks,
  });
}

beforeAll(async () => {
  const apple = createStore(authority, false);
  server = await startTestServer({ stores: { ...createFakeStores(), apple } });
});
afterAll(() => server.stop());

function buildTransaction(overrides: object = {}) {
  return {
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: 'pro_unlock',
    originalTransactionId: randomUUID(),
    appTransactionId: randomUUID(),
    signedDate: PURCHASE_DATE,
    ...overrides,
  };
}
type Transaction = ReturnType<typeof buildTransaction>;

function verifyTransaction(transaction: Transaction, client = server.createClient()) {
  return verifyPurchase(client, { store: 'apple', proof: authority.signPayload(transaction) });
}

async function createOwnerClient(transaction: Transaction) {
  const client = server.createClient();
  await verifyTransaction(transaction, client);
  return client;
}

function sendNotification(notificationType: string, transaction: Transaction, signer = authority) {
  const isReversal = notificationType === 'REFUND_REVERSED';
  const signedDate = isReversal ? REVERSAL_DATE : REFUND_DATE;
  const { environment } = transaction;
  const revocationDate = isReversal ? undefined : REFUND_DATE;
  const data = {
    bundleId: BUNDLE_ID,
    appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
    environment,
    signedTransactionInfo: signer.signPayload({ ...transaction, signedDate, revocationDate }),
  };
  return fetch(`${server.url}/v1/store-notifications/apple`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      signedPayload: signer.signPayload({ notificationType, signedDate, data }),
    }),
  });
}

describe('a signed transaction', () => {
  test.each(['Production', 'Sandbox'])('unlocks Pro in %s', async (environment) => {
    expect(await verifyTransaction(buildTransaction({ environment }))).toEqual({
      productId: 'pro_unlock',
      owned: true,
      accessToken: expect.any(String),
    });
  });

  test('unlocks Pro again for a second device', async () => {
    const transaction = buildTransaction();
    await verifyTransaction(transaction);
    expect(await verifyTransaction(transaction)).toMatchObject({ owned: true });
  });

  test.each([
    ['app', { bundleId: 'com.example.other' }],
    ['product', { productId: 'other_product' }],
    ['environment, Xcode', { environment: 'Xcode' }],
    ['environment, LocalTesting', { environment: 'LocalTesting' }],
  ])('of another %s is invalid', async (_, overrides) => {
    expect(await verifyTransaction(buildTransaction(overrides))).toEqual({
      productId: 'pro_unlock',
      owned: false,
      reason: 'invalid',
    });
  });

  test('from another certificate authority is invalid', async () => {
    const proof = createCertificateAuthority().signPayload(buildTransaction());
    const response = await verifyPurchase(server.createClient(), { store: 'apple', proof });
    expect(response).toMatchObject({ owned: false, reason: 'invalid' });
  });

  test('with the signature of another transaction is invalid', async () => {
    const [header, payload] = authority.signPayload(buildTransaction()).split('.');
    const [, , signature] = authority.signPayload(buildTransaction()).split('.');
    const proof = [header, payload, signature].join('.');
    const response = await verifyPurchase(server.createClient(), { store: 'apple', proof });
    expect(response).toMatchObject({ owned: false, reason: 'invalid' });
  });

  test('with a revocation date is refunded', async () => {
    const response = await verifyTransaction(buildTransaction({ revocationDate: REFUND_DATE }));
    expect(response).toMatchObject({ owned: false, reason: 'refunded' });
  });
});

describe('a notification', () => {
  test.each([
    ['REFUND', 'Production'],
    ['REVOKE', 'Production'],
    ['REFUND', 'Sandbox'],
  ])('of type %s in %s revokes the entitlement', async (type, environment) => {
    const transaction = buildTransaction({ environment });
    const client = await createOwnerClient(transaction);
    await sendNotification(type, transaction);
    expect(await fetchCurrentEntitlement(client)).toMatchObject({ owned: false });
  });

  test('of a refund makes an earlier proof unlock nothing', async () => {
    const transaction = buildTransaction();
    await sendNotification('REFUND', transaction);
    const response = await verifyTransaction({ ...transaction, appTransactionId: undefined });
    expect(response).toMatchObject({ owned: false, reason: 'refunded' });
  });

  test.each([
    ['REFUND', 'REFUND_REVERSED'],
    ['REFUND_REVERSED', 'REFUND'],
  ])('of a reversal restores the entitlement, in the order %s, %s', async (first, second) => {
    const transaction = buildTransaction();
    const client = await createOwnerClient(transaction);
    await sendNotification(first, transaction);
    await sendNotification(second, transaction);
    expect(await fetchCurrentEntitlement(client)).toMatchObject({ owned: true });
  });

  test('of a refund leaves a second purchase of the account valid', async () => {
    const transaction = buildTransaction();
    const client = await createOwnerClient(transaction);
    await verifyTransaction({ ...transaction, originalTransactionId: randomUUID() });
    await sendNotification('REFUND', transaction);
    expect(await fetchCurrentEntitlement(client)).toMatchObject({ owned: true });
  });

  test('from Sandbox does not affect a Production purchase with the same ids', async () => {
    const transaction = buildTransaction();
    const client = await createOwnerClient(transaction);
    await sendNotification('REFUND', { ...transaction, environment: 'Sandbox' });
    expect(await fetchCurrentEntitlement(client)).toMatchObject({ owned: true });
  });

  test('of another type is accepted and changes nothing', async () => {
    const transaction = buildTransaction();
    const client = await createOwnerClient(transaction);
    expect((await sendNotification('REFUND_DECLINED', transaction)).status).toBe(200);
    expect(await fetchCurrentEntitlement(client)).toMatchObject({ owned: true });
  });

  test('from another certificate authority is refused and changes nothing', async () => {
    const transaction = buildTransaction();
    const client = await createOwnerClient(transaction);
    const response = await sendNotification('REFUND', transaction, createCertificateAuthority());
    expect(await response.json()).toMatchObject({ code: 'invalidNotification' });
    expect(await fetchCurrentEntitlement(client)).toMatchObject({ owned: true });
  });
});

test.each([
  ['status 503', 503, Buffer.alloc(0)],
  ['tryLater', 200, Buffer.from('30030a0103', 'hex')],
  ['an HTML page', 200, Buffer.from('<html></html>')],
])('an OCSP responder that answers with %s is retryable', async (_, statusCode, body) => {
  const responder = fastify({ forceCloseConnections: true });
  responder.addHook('onRequest', async (_request, reply) => reply.code(statusCode).send(body));
  const signer = createCertificateAuthority(await responder.listen({ host: '127.0.0.1', port: 0 }));
  try {
    const verification = createStore(signer, true).verifyProof(
      signer.signPayload(buildTransaction()),
    );
    await expect(verification).rejects.toMatchObject({ code: 'storeUnavailable' });
  } finally {
    await responder.close();
  }
});
