import {
  advanceTime,
  fireEvent,
  layOutList,
  pressControl,
  renderApp,
  screen,
} from '../../../test/render-app';
import { createSessionSeed } from '../../../test/session';
import { MINUTE_MS } from '../../domain/time';
import { postDraftValue } from '../../store';

const IMAGE_DRAFT = {
  idempotencyKey: '00000000-0000-4000-8000-000000000002',
  text: 'Draft text',
  hasVideo: false,
  files: [{ fileName: 'image.jpg', byteSize: 100, mediaId: null }],
};

function createPost(id, text) {
  const author = { id: 'author', displayName: 'Author' };
  const counts = { likeCount: 0, commentCount: 0, isLiked: false };
  return {
    id,
    author,
    text,
    ...counts,
    status: 'visible',
    mediaType: 'none',
    media: [],
    createdAt: '2027-01-10T08:00:00Z',
  };
}

/** Answers each request with the body under its path. Any other request fails as offline. */
function createFetch(bodyByPath) {
  return async (request) => {
    const body = bodyByPath[new URL(request.url).pathname];
    if (!body) throw new TypeError(`no body for ${request.url}`);
    return new Response(JSON.stringify(body));
  };
}

/** Its upload reaches 40% and stays there until it is aborted. */
function createStalledMediaStore() {
  return {
    resolveUri: async (fileName) => `file:///${fileName}`,
    deleteFilesExcept: async () => undefined,
    uploadFile: (_, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        onProgress(0.4);
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
  };
}

function renderWithDraft(path) {
  return renderApp(path, {
    services: { mediaStore: createStalledMediaStore() },
    fetch: createFetch({ '/community': { hasAcceptedRules: true } }),
    seed(store, environment) {
      createSessionSeed()(store, environment);
      store.setValue(postDraftValue, IMAGE_DRAFT);
    },
  });
}

test('each post takes the direction of its own text', async () => {
  const items = [createPost('1', 'جمعة مباركة'), createPost('2', 'Good morning')];
  await renderApp('/feed', { fetch: createFetch({ '/posts': { items } }) });
  await advanceTime(100);

  await layOutList('content-list');

  expect(screen.getByText('جمعة مباركة')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Good morning')).toHaveStyle({ writingDirection: 'ltr' });
});

/** Renders a feed of two pages of one post each. Returns the cursors of the later requests. */
async function renderTwoPages() {
  const cursors = [];
  const app = await renderApp('/feed', {
    async fetch(request) {
      const { pathname, searchParams } = new URL(request.url);
      if (pathname !== '/posts') throw new TypeError(`no body for ${request.url}`);
      const cursor = searchParams.get('cursor');
      cursors.push(cursor);
      return Response.json(
        cursor
          ? { items: [createPost('2', 'Older')] }
          : { items: [createPost('1', 'Newer')], nextCursor: 'second' },
      );
    },
  });
  await advanceTime(100);
  await layOutList('content-list');
  await screen.findByText('Older');
  cursors.length = 0;
  return { app, cursors };
}

test('returning to the app requests no page of a feed that has been scrolled', async () => {
  const { app, cursors } = await renderTwoPages();
  await app.setAppState('background');
  await advanceTime(11 * MINUTE_MS);

  await app.setAppState('active');

  expect(cursors).toEqual([]);
});

test('a post with 1,000 comments mounts at most three screens of them', async () => {
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...createPost(`comment-${index}`, 'A comment'),
    postId: '1',
  }));
  await renderApp('/posts/1', {
    fetch: createFetch({
      '/posts/1': createPost('1', 'A question'),
      '/posts/1/comments': { items },
    }),
  });
  await advanceTime(100);

  await layOutList('content-list');

  // A list of 700 dp shows seven comments.
  expect(screen.getAllByText('A comment').length).toBeLessThanOrEqual(21);
});

test('a post of 2,001 characters is refused beside its field', async () => {
  await renderWithDraft('/posts/new');

  fireEvent.changeText(screen.getByLabelText('Your post'), '🌙'.repeat(2001));

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('typing dismisses the failure of the last attempt', async () => {
  await renderApp('/posts/new', { fetch: createFetch({}), seed: createSessionSeed() });
  fireEvent.changeText(screen.getByLabelText('Your post'), 'First text');
  await pressControl('Post');
  await screen.findByText(/Not posted yet/);

  fireEvent.changeText(screen.getByLabelText('Your post'), 'Second text');

  expect(screen.queryByText(/Not posted yet/)).not.toBeOnTheScreen();
});

test('cancelling an upload keeps the draft and shows no error', async () => {
  const app = await renderWithDraft('/posts/new');
  await pressControl('Post');
  await screen.findByText('40%');

  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  expect((await app.reopenStore()).getValue(postDraftValue)).toEqual(IMAGE_DRAFT);
});
