import { SESSION_TOKEN_KEY } from '../src/adapters/api/session-token-store';
import { profileValue } from '../src/store';

export const TEST_SESSION = {
  token: 'test-token',
  user: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'member@example.com',
    displayName: 'Test Member',
    language: 'en',
    isSuspended: false,
  },
};

/** Returns the `seed` of a scenario that starts signed in. */
export function createSessionSeed({ token, user } = TEST_SESSION) {
  return (store, environment) => {
    store.setValue(profileValue, user);
    environment.storage.setItem(`secure.${SESSION_TOKEN_KEY}`, token);
  };
}
