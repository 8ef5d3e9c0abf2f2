import fastify from 'fastify';

export const PACKAGE_NAME = 'com.example.shiftplanner';
const BASE_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

/** The sign-in and the three Android Publisher routes that the server calls, on loopback. */
export async function startGooglePlayMock() {
  const state = {
    purchases: new Map<string, object>(),
    acknowledgedTokens: [] as string[],
    voidedPurchases: [] as object[],
    /** While set, each request whose URL contains `urlPart` fails with `statusCode`. */
    failure: null as { urlPart: string; statusCode: number; body?: object } | null,
    authorizationHeaders: [] as (string | undefined)[],
  };
  const app = fastify();

  app.addHook('onRequest', async (request, reply) => {
    state.authorizationHeaders.push(request.headers.authorization);
    if (!state.failure || !request.url.includes(state.failure.urlPart)) return;
    const { statusCode: code, body } = state.failure;
    return reply.code(code).send(body ?? { error: { code, message: `Failed: ${request.url}` } });
  });
  app.addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) =>
    done(null),
  );
  app.post('/token', () => ({ access_token: 'issued-token', expires_in: 3600 }));
  app.get<{ Params: { token: string } }>(
    `${BASE_PATH}/productsv2/tokens/:token`,
    async ({ params }, reply) =>
      state.purchases.get(params.token) ??
      reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } }),
  );
  app.post<{ Params: { action: string } }>(
    `${BASE_PATH}/products/pro_unlock/tokens/:action`,
    async ({ params }, reply) => {
      state.acknowledgedTokens.push(params.action.replace(':acknowledge', ''));
      return reply.code(204).send();
    },
  );
  // One purchase a page, so that two purchases exercise the paging.
  app.get<{ Querystring: { token?: string } }>(`${BASE_PATH}/voidedpurchases`, ({ query }) => {
    const index = Number(query.token ?? 0);
    const hasMore = index + 1 < state.voidedPurchases.length;
    return {
      voidedPurchases: state.voidedPurchases.slice(index, index + 1),
      ...(hasMore && { tokenPagination: { nextPageToken: String(index + 1) } }),
    };
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  /** Sends a request for any host to this mock instead. */
  const fetchFromMock: typeof fetch = (input, options) => {
    const { pathname, search } = new URL(input instanceof Request ? input.url : input);
    return fetch(url + pathname + search, options);
  };
  return { state, url, fetchFromMock, stop: () => app.close() };
}
