import { createApiClient } from '@islamic-all-one/api-client';
import { createPhone, openEnvironmentStore } from '../../../test/scenario';
import { createSessionSeed, TEST_SESSION } from '../../../test/session';
import { archivedPostDraftsTable, postDraftValue } from '../../store';
import { clearSession, deleteAccount, signIn, signOut } from '../session';
import { discardDraft, updateDraft } from './post-draft';

const AUTHOR = TEST_SESSION.user;
const OTHER_USER = { ...AUTHOR, id: '00000000-0000-4000-8000-000000000009' };
const DRAFT = {
  idempotencyKey: '00000000-0000-4000-8000-000000000002',
  text: 'Draft text',
  hasVideo: false,
  files: [{ fileName: 'image.jpg', byteSize: 100, mediaId: null }],
};

let environment;
let context;

beforeEach(async () => {
  ({ environment } = await createPhone({ seed: createSessionSeed() }));
  const services = {
    device: { createId: () => crypto.randomUUID() },
    sessionTokenStore: { getToken: jest.fn(), setToken: jest.fn(), clearToken: jest.fn() },
    api: createApiClient({
      baseUrl: 'http://api.test',
      fetch: async () => new Response(null, { status: 204 }),
    }),
    authClient: { verifyCode: jest.fn() },
    mediaStore: { deleteFilesExcept: jest.fn(async () => undefined) },
  };
  context = { services, store: await openEnvironmentStore(environment) };
  context.store.setValue(postDraftValue, DRAFT);
});

function signInAs(user) {
  context.services.authClient.verifyCode.mockResolvedValue({ token: 'new-token', user });
  return signIn(context, { email: user.email, code: '123456', language: 'en' });
}

async function reopenStore() {
  await context.store.writer.flush();
  context.store = await openEnvironmentStore(environment);
}

const getKeptFileNames = () => context.services.mediaStore.deleteFilesExcept.mock.lastCall[0];

test.each([
  ['signing out', signOut],
  ['an expired session', clearSession],
])('after %s and a restart, signing in restores the draft', async (_, endSession) => {
  await endSession(context);
  await reopenStore();

  await signInAs(AUTHOR);

  expect(context.store.getValue(postDraftValue)).toEqual(DRAFT);
});

test('another user does not get the draft', async () => {
  await signOut(context);

  await signInAs(OTHER_USER);

  expect(context.store.getValue(postDraftValue)).toBeNull();
});

test('the files of an archived draft are kept when another user discards a draft', async () => {
  await signOut(context);
  await signInAs(OTHER_USER);

  await discardDraft(context);

  expect(getKeptFileNames()).toEqual(['image.jpg']);
});

test('a transfer that ends after its session creates no draft', async () => {
  await clearSession(context);

  updateDraft(context, { files: DRAFT.files });

  expect(context.store.getValue(postDraftValue)).toBeNull();
});

test('deleting the account deletes the draft and its files', async () => {
  await deleteAccount(context);

  expect(context.store.getRows(archivedPostDraftsTable).size).toBe(0);
  expect(getKeptFileNames()).toEqual([]);
});
