import { manageAccounts } from '../testing/emulatorAdmin';

/**
 * The app reads the server's time from a new token. Her weeks pass in seconds here,
 * so each token is dated by the page's clock, plus `aheadMs`. The emulators sign none.
 */
export async function serverClockFor(page) {
  const server = { aheadMs: 0 };
  await page.route(/\/v1\/token/, async route => {
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const reply = await response.json();
    const [header, payload] = reply.id_token.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url'));
    // A reload takes away both the page and its request.
    const now = await page.evaluate(() => Date.now()).catch(() => null);
    if (now === null) return route.abort();
    claims.iat = Math.floor((now + server.aheadMs) / 1000);
    await manageAccounts('accounts:update', {
      localId: claims.sub,
      validSince: '1',
    });
    const token = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
    return route.fulfill({
      response,
      json: { ...reply, id_token: token, access_token: token },
    });
  });
  return server;
}
