import type { ApiClient } from '@islamic-all-one/api-client';
import type { Profile } from '../domain/account';
import type { Language } from '../domain/language';
import type { Unsubscribe } from './core';

/** The bearer token, which is kept in secure storage. */
export interface SessionTokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  /** Requests stop carrying the token at once, before the promise settles. */
  clearToken(): Promise<void>;
  /** Reports a 401 for `token`, which signs the user out unless a newer token has replaced it. */
  reportRejectedToken(token: string): void;
  addRejectionListener(listener: () => void): Unsubscribe;
}

/** Every method rejects with an `ApiError`. */
export interface AuthClient {
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(
    email: string,
    code: string,
    language: Language,
  ): Promise<{ token: string; user: Profile }>;
  revokeToken(token: string): Promise<void>;
}

export interface ApiServices {
  /** Times out after 10 s. Usage: `readData(api.GET('/me'))`. */
  api: ApiClient;
  /** The same client with a timeout of minutes, for responses of a megabyte or more. */
  downloadApi: ApiClient;
  /** The server's address without a trailing slash, for uploads, images and audio. */
  apiUrl: string;
  sessionTokenStore: SessionTokenStore;
  authClient: AuthClient;
}
