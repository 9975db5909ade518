/**
 * Answers the billing endpoints for the fake store's receipts. Set `errorCode` to refuse receipts,
 * `isOffline` to fail every request, and `entitlementByToken` to renew or refund.
 */
export function createBillingServer() {
  const server = {
    errorCode: null,
    isOffline: false,
    entitlementByToken: new Map(),
    requestedPaths: [],
    async fetch(request) {
      const { pathname } = new URL(request.url);
      server.requestedPaths.push(pathname);
      if (server.isOffline || !pathname.startsWith('/billing/')) {
        throw new TypeError('Network request failed');
      }
      if (request.method === 'POST') return redeemReceipt(await request.json());
      const entitlement = server.entitlementByToken.get(request.headers.get('X-Entitlement-Token'));
      return entitlement ? createResponse(entitlement) : createError('invalid_entitlement_token');
    },
  };

  function redeemReceipt({ receipt }) {
    if (server.errorCode) return createError(server.errorCode);
    const { id, productId, expiresAt } = JSON.parse(receipt);
    const accessToken = `token-${id}`;
    const { entitlementByToken } = server;
    if (!entitlementByToken.has(accessToken)) {
      entitlementByToken.set(accessToken, { premium: true, productId, expiresAt });
    }
    return createResponse({ accessToken, entitlement: entitlementByToken.get(accessToken) });
  }

  return server;
}

function createResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

function createError(code) {
  return createResponse({ error: code, code }, 400);
}
