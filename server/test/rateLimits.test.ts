import { fetchCurrentEntitlement } from '../../src/adapters/server/entitlementRequests';
import { startTestServer } from '../../test/support/startTestServer';
import { parseConfig, serverConfigSchema } from '../src/config';

test.each([
  ['tokenRateLimited', { TOKEN_REQUESTS_PER_MINUTE: '2' }],
  ['addressRateLimited', { ADDRESS_REQUESTS_PER_MINUTE: '3' }],
])('one request too many is %s', async (code, environment) => {
  const limitedServer = await startTestServer({ environment });
  try {
    const limitedClient = await limitedServer.createBuyerClient();
    await fetchCurrentEntitlement(limitedClient);
    await fetchCurrentEntitlement(limitedClient);
    await expect(fetchCurrentEntitlement(limitedClient)).rejects.toMatchObject({ code });
  } finally {
    await limitedServer.stop();
  }
});

describe('behind a proxy', () => {
  /** Sends one verification for each of `addresses`, with a limit of one a minute. */
  async function listVerificationStatuses(addresses: string[], environment = {}) {
    const limitedServer = await startTestServer({
      environment: { VERIFICATIONS_PER_MINUTE: '1', ...environment },
    });
    const statuses: number[] = [];
    try {
      for (const address of addresses) {
        const response = await fetch(`${limitedServer.url}/v1/entitlements/verify`, {
          method: 'POST',
          headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
          body: JSON.stringify({ store: 'apple', proof: 'unsigned' }),
        });
        statuses.push(response.status);
      }
    } finally {
      await limitedServer.stop();
    }
    return statuses;
  }

  test('each client of a loopback proxy has its own verification limit', async () => {
    expect(await listVerificationStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  test('X-Forwarded-For is ignored unless its sender is in TRUSTED_PROXIES', async () => {
    const environment = { TRUSTED_PROXIES: '198.51.100.0/24, 203.0.113.7' };
    expect(await listVerificationStatuses(['192.0.2.1', '192.0.2.2'], environment)).toEqual([
      200, 429,
    ]);
  });

  test('an invalid TRUSTED_PROXIES is named', () => {
    const environment = { DATABASE_URL: 'postgres://127.0.0.1/unused', TRUSTED_PROXIES: 'true' };
    expect(() => parseConfig(serverConfigSchema, environment)).toThrow(
      'TRUSTED_PROXIES: must be comma-separated IP addresses or CIDR ranges',
    );
  });
});
