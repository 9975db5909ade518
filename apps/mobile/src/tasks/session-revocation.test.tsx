import { createPhone } from '../../test/scenario';
import { createTestServices } from '../../test/test-services';
import { refreshInBackground } from './refresh-in-background';
import { enqueueRevocation, revokeQueuedSessions } from './session-revocation';

/** Returns a phone's services, whose server calls `onRequest` and then records the revoked token. */
async function createServices(onRequest = async () => undefined) {
  const { environment } = await createPhone();
  const revokedTokens = [];
  environment.fetch = async (request) => {
    await onRequest();
    revokedTokens.push(request.headers.get('Authorization').replace('Bearer ', ''));
    return new Response(null, { status: 204 });
  };
  return { services: createTestServices(environment).services, revokedTokens };
}

test('revokes each queued token once', async () => {
  const { services, revokedTokens } = await createServices();
  await enqueueRevocation(services, 'first');
  await enqueueRevocation(services, 'second');

  await revokeQueuedSessions(services);
  await revokeQueuedSessions(services);

  expect(revokedTokens).toEqual(['first', 'second']);
});

test('keeps a token until the server has answered', async () => {
  const onRequest = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  const { services, revokedTokens } = await createServices(onRequest);
  await enqueueRevocation(services, 'first');
  await expect(revokeQueuedSessions(services)).rejects.toMatchObject({ code: 'offline' });

  await revokeQueuedSessions(services);

  expect(revokedTokens).toEqual(['first']);
});

test('keeps a token that is queued during a request', async () => {
  const onRequest = jest.fn().mockImplementationOnce(() => enqueueRevocation(services, 'second'));
  const { services, revokedTokens } = await createServices(onRequest);
  await enqueueRevocation(services, 'first');

  await revokeQueuedSessions(services);
  await revokeQueuedSessions(services);

  expect(revokedTokens).toEqual(['first', 'second']);
});

test('the background task revokes a queued token', async () => {
  const { services, revokedTokens } = await createServices();
  await enqueueRevocation(services, 'first');

  await refreshInBackground(services);

  expect(revokedTokens).toEqual(['first']);
});
