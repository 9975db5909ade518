import { API_URL, callApi, createMember, disconnectApi } from './support/api';
import {
  createComment,
  createPost,
  joinCommunity,
  pickFiles,
  reportAsNewMembers,
} from './support/feed';
import { defineScreenshots } from './support/screenshots';

const LONG_TEXT = 'Small deeds that last are better than large ones that stop. '.repeat(12);
const findButton = (page, name) => page.getByRole('button', { name }).first();

/** The server dates its posts by the real clock. */
async function createMemberScenario(member) {
  return { seed: (member ?? (await joinCommunity())).seed, now: new Date().toISOString() };
}

/** Lists only the demo posts, without those that other tests have created. */
async function showDemoFeed({ page }) {
  const { items } = await callApi('GET', '/posts?limit=100');
  const demoPosts = items.filter((post) => post.author.displayName !== 'Test Member');
  const videoPosts = demoPosts.filter((post) => post.mediaType === 'video');
  await page.route(`${API_URL}/posts?filter=*`, (route) =>
    route.fulfill({
      json: { items: route.request().url().endsWith('videos') ? videoPosts : demoPosts },
    }),
  );
  return createMemberScenario();
}

async function waitForPosts({ page }) {
  await page.getByRole('article').first().waitFor();
  await page.waitForLoadState('networkidle');
}

async function showOwnPost({ page }, text, preparePost) {
  const author = await joinCommunity();
  const post = await createPost(author, text);
  await preparePost?.(post, author);
  const json = { items: [await author.call('GET', `/posts/${post.id}`)] };
  await page.route(`${API_URL}/posts?filter=all`, (route) => route.fulfill({ json }));
  return createMemberScenario(author);
}

async function writeImagePost({ page, t }) {
  await page.getByRole('textbox').fill(t('feed.rules.truth.body'));
  await pickFiles(page, t('feed.composer.addPhotos'), ['dusk.jpg', 'lanterns.jpg', 'night.jpg']);
  await findButton(page, t('feed.composer.removePhoto', { position: 3 })).waitFor();
}

function pressPublish({ page, t }) {
  return page.getByRole('button', { name: t('feed.composer.publish'), exact: true }).click();
}

/** A state of the demo feed, after a press on each of the buttons that `listNames(t)` returns. */
function defineFeedState(name, listNames) {
  return {
    name,
    path: '/feed',
    scenario: showDemoFeed,
    async prepare({ page, t }) {
      await waitForPosts({ page });
      for (const buttonName of listNames(t)) await findButton(page, buttonName).click();
      await page.waitForTimeout(1000);
    },
  };
}

function defineComposerState(name, prepare, scenario = () => createMemberScenario()) {
  return { name, path: '/posts/new', scenario, prepare };
}

defineScreenshots('feed', [
  defineFeedState('posts', () => []),
  defineFeedState('options', (t) => [t('feed.post.options')]),
  defineFeedState('report', (t) => [t('feed.post.options'), t('feed.post.report')]),
  defineFeedState('comments', (t) => [t('feed.post.commentCount', { count: 3 })]),
  defineFeedState('safety', (t) => [t('feed.safety.title')]),
  defineFeedState('blocked-empty', (t) => [t('feed.safety.title'), t('feed.block.listTitle')]),
  {
    name: 'image-grid',
    path: '/feed',
    scenario: showDemoFeed,
    async prepare({ page }) {
      await page.getByRole('article').first().hover();
      await page.mouse.wheel(0, 520);
      await page.waitForTimeout(1500);
    },
  },
  {
    name: 'image-viewer',
    path: '/feed',
    scenario: showDemoFeed,
    async prepare({ page, t }) {
      await page.getByRole('article').first().hover();
      await page.mouse.wheel(0, 700);
      await findButton(page, t('feed.media.photo', { position: 1, total: 3 })).click();
      await page.waitForTimeout(1000);
    },
  },
  {
    name: 'videos',
    path: '/feed',
    scenario: showDemoFeed,
    async prepare({ page, t }) {
      await page.getByRole('radio', { name: t('feed.filter.videos') }).click();
      await findButton(page, t('feed.media.play')).waitFor();
      await page.waitForTimeout(1000);
    },
  },
  {
    name: 'loading',
    path: '/feed',
    scenario: ({ page }) => page.route(`${API_URL}/posts?*`, () => undefined).then(() => ({})),
    prepare: ({ page }) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'empty',
    path: '/feed',
    scenario: ({ page }) =>
      page
        .route(`${API_URL}/posts?*`, (route) => route.fulfill({ json: { items: [] } }))
        .then(() => ({})),
    prepare: ({ page, t }) => page.getByText(t('feed.empty.title')).waitFor(),
  },
  {
    name: 'offline',
    path: '/feed',
    scenario: ({ page }) => disconnectApi(page).then(() => ({})),
    prepare: ({ page, t }) => findButton(page, t('common.retry')).waitFor(),
  },
  {
    name: 'hidden',
    path: '/feed',
    scenario: (context) =>
      showOwnPost(context, LONG_TEXT, (post) => reportAsNewMembers(post.id, 3)),
    prepare: waitForPosts,
  },
  {
    name: 'edit-comment',
    path: '/feed',
    scenario: (context) =>
      showOwnPost(context, 'Who is coming to the class?', (post, author) =>
        createComment(author, post, 'It starts after Asr.'),
      ),
    async prepare({ page, t }) {
      await findButton(page, t('feed.post.commentCount', { count: 1 })).click();
      await findButton(page, t('feed.comment.options')).click();
      await findButton(page, t('feed.comment.edit')).click();
    },
  },
  {
    name: 'edit-too-long',
    path: '/feed',
    scenario: (context) => showOwnPost(context, LONG_TEXT),
    async prepare({ page, t }) {
      await findButton(page, t('feed.post.options')).click();
      await findButton(page, t('feed.post.edit')).click();
      await page.getByRole('textbox').fill(LONG_TEXT.repeat(3));
    },
  },
  {
    name: 'missing-post',
    path: '/posts/00000000-0000-4000-8000-000000000000',
    prepare: ({ page, t }) => page.getByText(t('feed.post.missingTitle')).waitFor(),
  },
  {
    name: 'guest-post',
    path: '/feed',
    scenario: async (context) => ({
      now: (await showOwnPost(context, 'Who is coming to the class?')).now,
    }),
    async prepare({ page, t }) {
      await findButton(page, t('feed.post.commentCount', { count: 0 })).click();
      await page.getByText(t('feed.comment.empty')).waitFor();
    },
  },
  defineComposerState('composer-signed-out', undefined, {}),
  defineComposerState('composer-empty'),
  defineComposerState('composer-images', writeImagePost),
  defineComposerState('composer-uploading', async ({ page, t }) => {
    let uploadCount = 0;
    await page.route(`${API_URL}/media`, (route) =>
      uploadCount++ < 2 ? route.continue() : undefined,
    );
    await writeImagePost({ page, t });
    await pressPublish({ page, t });
    await page.waitForTimeout(2000);
  }),
  defineComposerState('composer-failed', async ({ page, t }) => {
    await pickFiles(page, t('feed.composer.addVideo'), ['nightfall.mp4']);
    await findButton(page, t('feed.composer.removeVideo')).waitFor();
    await disconnectApi(page);
    await pressPublish({ page, t });
    await page.getByRole('alert').waitFor();
  }),
  defineComposerState(
    'rules',
    async ({ page, t }) => {
      await page.getByRole('textbox').fill(t('feed.prompt'));
      await pressPublish({ page, t });
      await findButton(page, t('feed.rules.accept')).waitFor();
    },
    async () => createMemberScenario(await createMember()),
  ),
  {
    name: 'blocked',
    path: '/community/blocked',
    async scenario() {
      const member = await createMember();
      const blocked = await createMember({
        displayName: 'A test member with a very long display name',
      });
      await member.call('PUT', `/blocks/${blocked.user.id}`);
      return createMemberScenario(member);
    },
    prepare: ({ page, t }) => findButton(page, t('feed.block.unblock')).waitFor(),
  },
  {
    name: 'avatar',
    path: '/account',
    scenario: () => createMemberScenario(),
    async prepare({ page, t }) {
      await pickFiles(page, t('feed.avatar.add'), ['night.jpg']);
      await findButton(page, t('feed.avatar.change')).click();
    },
  },
]);
