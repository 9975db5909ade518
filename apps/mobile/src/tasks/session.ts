import { readData } from '@islamic-all-one/api-client';
import type { Profile } from '../domain/account';
import type { Language } from '../domain/language';
import {
  codeRequestValue,
  pendingCheckoutValue,
  profileValue,
  recipientValue,
  type TableDefinition,
  type ValueDefinition,
} from '../store';
import { archiveDraft, deleteUnusedFiles, discardDraft, restoreDraft } from './feed/post-draft';
import { enqueueRevocation } from './session-revocation';
import type { TaskContext } from './task-context';

/** The stored data that belongs to the account. It is reset when the session ends. */
const ACCOUNT_DATA: (TableDefinition<unknown> | ValueDefinition<unknown>)[] = [
  profileValue,
  pendingCheckoutValue,
  recipientValue,
];

export async function requestCode(
  { services, store }: TaskContext,
  { email, language }: { email: string; language: Language },
): Promise<void> {
  await services.authClient.requestCode(email, language);
  store.setValue(codeRequestValue, { email, sentAt: services.clock.getNow().toISOString() });
}

export async function signIn(
  { services, store }: TaskContext,
  { email, code, language }: { email: string; code: string; language: Language },
): Promise<Profile> {
  const { token, user } = await services.authClient.verifyCode(email, code, language);
  await services.sessionTokenStore.setToken(token);
  store.runTransaction(() => {
    store.setValue(profileValue, user);
    store.reset(codeRequestValue);
    restoreDraft({ services, store }, user.id);
  });
  return user;
}

/** Makes the user a guest on this phone, without telling the server. */
export async function clearSession({ services, store }: TaskContext): Promise<void> {
  const tokenDeletion = services.sessionTokenStore.clearToken();
  store.runTransaction(() => {
    archiveDraft({ services, store });
    ACCOUNT_DATA.forEach((definition) => store.reset(definition));
  });
  await Promise.all([tokenDeletion, deleteUnusedFiles({ services, store })]);
}

/** Works offline: it queues the token, and `revokeQueuedSessions` ends its session on the server. */
export async function signOut(context: TaskContext): Promise<void> {
  try {
    const token = await context.services.sessionTokenStore.getToken();
    if (token) await enqueueRevocation(context.services, token);
  } finally {
    await clearSession(context);
  }
}

export async function deleteAccount(context: TaskContext): Promise<void> {
  await readData(context.services.api.DELETE('/me'));
  await Promise.all([discardDraft(context), clearSession(context)]);
}

/** Ends a session that has only one of its halves: a restored backup has no token, and iOS keeps one after a reinstall. */
export async function clearIncompleteSession(context: TaskContext): Promise<void> {
  const hasToken = (await context.services.sessionTokenStore.getToken()) !== null;
  const hasProfile = context.store.getValue(profileValue) !== null;
  if (hasToken !== hasProfile) await signOut(context);
}

/** Stores a profile from the server, unless its user has signed out since the request. */
export function storeProfile({ store }: Pick<TaskContext, 'store'>, profile: Profile): void {
  if (store.getValue(profileValue)?.id === profile.id) store.setValue(profileValue, profile);
}

export async function renameUser(context: TaskContext, displayName: string): Promise<void> {
  const { api } = context.services;
  storeProfile(context, await readData(api.PATCH('/me', { body: { displayName } })));
}

/** Reloads the profile, and tells the server to write emails and notifications in `language`. */
export async function syncProfile(context: TaskContext, language: Language): Promise<Profile> {
  const { api } = context.services;
  let profile = await readData(api.GET('/me'));
  if (profile.language !== language && !profile.isSuspended) {
    profile = await readData(api.PATCH('/me', { body: { language } }));
  }
  storeProfile(context, profile);
  return profile;
}
