import { auth } from '@googleapis/androidpublisher';
import { randomUUID } from 'node:crypto';
import { createFakeStores } from '../../dev/server/fakeStores';
import {
  fetchCurrentEntitlement,
  verifyPurchase,
} from '../../src/adapters/server/entitlementRequests';
import { startTestServer, type TestServer } from '../../test/support/startTestServer';
import { createGoogleStore } from '../src/stores/googleStore';
import { PACKAGE_NAME, startGooglePlayMock } from './googlePlayMock';

let googlePlay: Awaited<ReturnType<typeof startGooglePlayMock>>;
let server: TestServer;

beforeAll(async () => {
  googlePlay = await startGooglePlayMock();
  // With a static token, the library looks up no default credentials.
  const authClient = new auth.OAuth2({ transporterOptions: { fetchImplementation: fetch } });
  authClient.setCredentials({ access_token: 'static-token' });
  const google = createGoogleStore({
    packageName: PACKAGE_NAME,
    auth: authClient,
    rootUrl: googlePlay.url,
  });
  server = await startTestServer({ stores: { ...createFakeStores(), google } });
});
afterEach(() => {
  googlePlay.state.failure = null;
});
afterAll(async () => {
  await googlePlay.stop();
  await server.stop();
});

/** Returns the purchase token. */
function addPurchase(overrides: object = {}): string {
  const purchaseToken = randomUUID();
  googlePlay.state.purchases.set(purchaseToken, {
    productLineItem: [{ productId: 'pro_unlock' }],
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    ...overrides,
  });
  return purchaseToken;
}

function voidPurchase(purchaseToken: string) {
  const voidedTimeMillis = String(Date.parse('2027-01-18T00:00:00Z'));
  googlePlay.state.voidedPurchases.push({ purchaseToken, voidedTimeMillis });
}

function verifyToken(proof: string, client = server.createClient()) {
  return verifyPurchase(client, { store: 'google', proof });
}

test('a purchased token unlocks Pro', async () => {
  expect(await verifyToken(addPurchase())).toMatchObject({ productId: 'pro_unlock', owned: true });
});

test('the server acknowledges a new purchase', async () => {
  const purchaseToken = addPurchase();
  await verifyToken(purchaseToken);
  expect(googlePlay.state.acknowledgedTokens).toContain(purchaseToken);
});

test('an acknowledged purchase is not acknowledged again', async () => {
  const purchaseToken = addPurchase({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
  await verifyToken(purchaseToken);
  expect(googlePlay.state.acknowledgedTokens).not.toContain(purchaseToken);
});

test.each([
  ['pending', { purchaseStateContext: { purchaseState: 'PENDING' } }],
  ['refunded', { purchaseStateContext: { purchaseState: 'CANCELLED' } }],
  ['invalid', { productLineItem: [{ productId: 'other_product' }] }],
])('a purchase that is %s unlocks nothing', async (reason, overrides) => {
  const response = await verifyToken(addPurchase(overrides));
  expect(response).toEqual({ productId: 'pro_unlock', owned: false, reason });
});

test.each(['unknown-token', '..', 'two words'])('the token "%s" is invalid', async (proof) => {
  expect(await verifyToken(proof)).toMatchObject({ owned: false, reason: 'invalid' });
});

test.each([
  ['productsv2', 503],
  ['productsv2', 429],
  ['productsv2', 403],
  [':acknowledge', 500],
])('a failure of %s with status %i is retryable', async (urlPart, statusCode) => {
  googlePlay.state.failure = { urlPart, statusCode };
  await expect(verifyToken(addPurchase())).rejects.toMatchObject({ code: 'storeUnavailable' });
});

test('the 404 for a wrong package name is retryable', async () => {
  const body = { error: { code: 404, errors: [{ reason: 'applicationNotFound' }] } };
  googlePlay.state.failure = { urlPart: 'productsv2', statusCode: 404, body };
  await expect(verifyToken(addPurchase())).rejects.toMatchObject({ code: 'storeUnavailable' });
});

test('the log of a store failure holds no purchase token', async () => {
  const purchaseToken = addPurchase();
  googlePlay.state.failure = { urlPart: 'productsv2', statusCode: 502 };
  await expect(verifyToken(purchaseToken)).rejects.toThrow();
  expect(server.logLines.at(-1)).toContain('"status":502');
  expect(server.logLines.join('')).not.toContain(purchaseToken);
});

test('the daily poll revokes a voided purchase on any page', async () => {
  const client = server.createClient();
  const purchaseToken = addPurchase();
  await verifyToken(purchaseToken, client);
  voidPurchase(addPurchase());
  voidPurchase(purchaseToken);
  await server.advanceDays(1);
  expect(await fetchCurrentEntitlement(client)).toEqual({ productId: 'pro_unlock', owned: false });
});

test('a voided purchase unlocks nothing although its state still reads PURCHASED', async () => {
  const purchaseToken = addPurchase();
  voidPurchase(purchaseToken);
  await server.advanceDays(1);
  expect(await verifyToken(purchaseToken)).toMatchObject({ owned: false, reason: 'refunded' });
});
