import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakeTokenStore } from '../../../dev/fakes/fakeTokenStore';
import { fetchCurrentEntitlement } from './entitlementRequests';
import { createServerClient } from './serverClient';
import { parseServerUrl } from './serverUrl';

const server: Server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => server.removeAllListeners('request').closeAllConnections());
afterAll(() => once(server.close(), 'close'));

function requestEntitlement(listener: RequestListener, timeoutMs?: number) {
  server.on('request', listener);
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return fetchCurrentEntitlement(
    createServerClient({ baseUrl, tokenStore: createFakeTokenStore(), timeoutMs }),
  );
}

test.each<[string, RequestListener]>([
  ['a closed connection', (request) => request.socket.destroy()],
  ['the HTML page of a captive portal', (_, response) => response.end('<html></html>')],
  ['the JSON of another service', (_, response) => response.end('{"status":"ok"}')],
  ['the 403 of a proxy', (_, response) => response.writeHead(403).end('{"code":"blocked"}')],
])('%s is serverUnavailable', async (_, listener) => {
  await expect(requestEntitlement(listener)).rejects.toMatchObject({ code: 'serverUnavailable' });
});

test('a timeout is serverUnavailable', async () => {
  const request = requestEntitlement(() => undefined, 1);
  await expect(request).rejects.toMatchObject({ code: 'serverUnavailable' });
});

test('a build without a server address is serverUnavailable', async () => {
  const client = createServerClient({ baseUrl: undefined, tokenStore: createFakeTokenStore() });
  await expect(fetchCurrentEntitlement(client)).rejects.toMatchObject({
    code: 'serverUnavailable',
  });
});

test('a production build does not use a plain HTTP address', () => {
  expect(parseServerUrl('http://sync.example.com')).toBeUndefined();
});

test.each(['https://sync.example.com', 'https://sync.example.com/'])(
  'the address %s gives a baseUrl without a trailing slash',
  (serverUrl) => {
    expect(parseServerUrl(serverUrl)).toBe('https://sync.example.com');
  },
);
