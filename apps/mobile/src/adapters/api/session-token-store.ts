import type { SessionTokenStore } from '../../services/api';
import type { SecureStorage } from '../../services/core';

export const SESSION_TOKEN_KEY = 'sessionToken';

export function createSessionTokenStore(secureStorage: SecureStorage): SessionTokenStore {
  const rejectionListeners = new Set<() => void>();
  /** Undefined until secure storage has been read. */
  let currentToken: string | null | undefined;

  return {
    async getToken() {
      if (currentToken !== undefined) return currentToken;
      const storedToken = await secureStorage.getItem(SESSION_TOKEN_KEY);
      // A sign-in or sign-out during the read is newer than what was read.
      if (currentToken === undefined) currentToken = storedToken;
      return currentToken;
    },
    async setToken(token) {
      await secureStorage.setItem(SESSION_TOKEN_KEY, token);
      currentToken = token;
    },
    clearToken() {
      currentToken = null;
      return secureStorage.deleteItem(SESSION_TOKEN_KEY);
    },
    reportRejectedToken(token) {
      if (token === currentToken) rejectionListeners.forEach((listener) => listener());
    },
    addRejectionListener(listener) {
      rejectionListeners.add(listener);
      return () => rejectionListeners.delete(listener);
    },
  };
}
