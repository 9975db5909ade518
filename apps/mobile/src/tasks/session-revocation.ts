import type { Services } from '../services';

/** Holds the tokens of sign-outs that the server has not heard of, separated by spaces. */
const QUEUE_KEY = 'signedOutSessionTokens';

type RevocationServices = Pick<Services, 'authClient' | 'secureStorage'>;

async function readQueue({ secureStorage }: RevocationServices): Promise<string[]> {
  return (await secureStorage.getItem(QUEUE_KEY))?.split(' ') ?? [];
}

function writeQueue({ secureStorage }: RevocationServices, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? secureStorage.setItem(QUEUE_KEY, tokens.join(' '))
    : secureStorage.deleteItem(QUEUE_KEY);
}

export async function enqueueRevocation(
  services: RevocationServices,
  token: string,
): Promise<void> {
  await writeQueue(services, [...(await readQueue(services)), token]);
}

/**
 * Ends each queued session on the server, which also removes its push token there. Rejects with an
 * `ApiError` while the server is unreachable, and keeps the rest of the queue.
 */
export async function revokeQueuedSessions(services: RevocationServices): Promise<void> {
  for (const token of await readQueue(services)) {
    await services.authClient.revokeToken(token);
    // Another sign-out can have extended the queue during the request.
    const remainingTokens = (await readQueue(services)).filter((queued) => queued !== token);
    await writeQueue(services, remainingTokens);
  }
}
