import { API_URL, callApi, completeSignIn, createMember, disconnectApi } from './support/api';
import { expect, openApp, test } from './support/app';
import {
  createPost,
  createUniqueText,
  joinCommunity,
  pickFiles,
  reportAsNewMembers,
} from './support/feed';

// Each test expects its post at the top of the one feed.
test.describe.configure({ mode: 'default' });

const findButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
const findPost = (page, text) => page.getByRole('article').filter({ hasText: text });
const findPostField = (page) => page.getByRole('textbox', { name: 'Your post' });

async function chooseOption(page, text, optionName) {
  await findButton(findPost(page, text), 'Post options').click();
  await findButton(page, optionName).click();
}

function confirmDialog(page, label) {
  return findButton(page.getByRole('alertdialog'), label).click();
}

/** Drags from a point at the right of the screen to `end`. */
async function dragPointer(page, end) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();
}

/** The width in pixels of the last image in `scope`, or 0 until it has loaded. */
function readImageWidth(scope) {
  return scope
    .locator('img')
    .last()
    .evaluate((image) => image.naturalWidth);
}

test('acceptance check 9: creating, editing and deleting an image post each show in the feed', async ({
  page,
}) => {
  const [text, editedText] = [createUniqueText('Evening sky'), createUniqueText('Night sky')];
  await openApp(page, '/feed', { seed: (await createMember()).seed });

  await findButton(page, 'Share something beneficial').click();
  await findPostField(page).fill(text);
  await pickFiles(page, 'Add photos', ['dusk.jpg']);
  await findButton(page, 'Remove photo 1').waitFor();
  await findButton(page, 'Post').click();
  await findButton(page, 'I agree').click();
  await expect.poll(() => readImageWidth(findPost(page, text))).toBe(960);

  await chooseOption(page, text, 'Edit post');
  await findPostField(page).fill(editedText);
  await findButton(page, 'Save').click();
  await expect(findPost(page, editedText)).toContainText('Edited');
  await expect(findPost(page, text)).toHaveCount(0);

  await chooseOption(page, editedText, 'Delete post');
  await confirmDialog(page, 'Delete');
  await expect(findPost(page, editedText)).toHaveCount(0);
  expect(JSON.stringify(await callApi('GET', '/posts'))).not.toContain(editedText);
});

test('a draft survives a lost response and a restart, and its retry makes one post', async ({
  page,
}) => {
  const text = createUniqueText('Lanterns');
  await openApp(page, '/posts/new', { seed: (await joinCommunity()).seed });
  await findPostField(page).fill(text);
  await pickFiles(page, 'Add photos', ['lanterns.jpg']);
  await findButton(page, 'Remove photo 1').waitFor();
  await page.route(
    `${API_URL}/posts`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await findButton(page, 'Post').click();
  await expect(page.getByText('Not posted yet. Your draft is safe.')).toBeVisible();

  await page.reload();
  await expect(findPostField(page)).toHaveValue(text);
  await findButton(page, 'Post').click();
  await expect(page.getByText('Posted', { exact: true })).toBeVisible();

  const { items } = await callApi('GET', '/posts');
  expect(items.filter((post) => post.text === text).map((post) => post.media.length)).toEqual([1]);
});

test('a posted video plays on a press and stops off screen', async ({ page }) => {
  const text = createUniqueText('Nightfall');
  await openApp(page, '/feed', { seed: (await joinCommunity()).seed });
  await findButton(page, 'Share something beneficial').click();
  await findPostField(page).fill(text);
  await pickFiles(page, 'Add a video', ['nightfall.mp4']);
  await findButton(page, 'Remove video').waitFor();
  await findButton(page, 'Post').click();

  await findButton(findPost(page, text), 'Play video').click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  await page.mouse.wheel(0, 600);

  await expect(page.locator('video')).toHaveCount(0);
});

test('images open full screen, where swipes page through them and close them', async ({ page }) => {
  await openApp(page, '/feed', { seed: (await joinCommunity()).seed });
  await findButton(page, 'Share something beneficial').click();
  await pickFiles(page, 'Add photos', ['dusk.jpg', 'night.jpg']);
  await findButton(page, 'Remove photo 2').waitFor();
  await findButton(page, 'Post').click();
  await findButton(page, 'Photo 1 of 2').first().click();
  await findButton(page, 'Next photo').waitFor();

  await dragPointer(page, { x: 100, y: 400 });
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await dragPointer(page, { x: 300, y: 600 });

  await expect(page.getByText('Photo 2 of 2')).toBeHidden();
});

test('a guest signs in to like a post, and the like continues', async ({ page }) => {
  const post = await createPost(await joinCommunity(), createUniqueText('A reminder'));
  await openApp(page, '/feed');

  await findButton(findPost(page, post.text), /^Like/).click();
  await completeSignIn(page);

  await expect(findButton(findPost(page, post.text), 'Remove like, 1 like')).toBeVisible();
  await expect.poll(async () => (await callApi('GET', `/posts/${post.id}`)).likeCount).toBe(1);
});

test('a like shows at once and is withdrawn when its request fails', async ({ page }) => {
  const member = await joinCommunity();
  const post = await createPost(member, createUniqueText('A reminder'));
  const likeRoute = new Promise((resolve) => page.route(`${API_URL}/posts/*/like`, resolve));
  await openApp(page, `/posts/${post.id}`, { seed: member.seed });

  await findButton(page, 'Like, 0 likes').click();
  await expect(findButton(page, 'Remove like, 1 like')).toBeVisible();
  await (await likeRoute).abort();

  await expect(findButton(page, 'Like, 0 likes')).toBeVisible();
});

test('a comment is added, edited and deleted, and the count follows', async ({ page }) => {
  const post = await createPost(await joinCommunity(), createUniqueText('A question'));
  await openApp(page, `/posts/${post.id}`, { seed: (await joinCommunity()).seed });

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('An answer');
  await findButton(page, 'Send comment').click();
  await expect(findButton(page, 'Comment, 1 comment')).toBeVisible();

  await findButton(page, 'Comment options').click();
  await findButton(page, 'Edit comment').click();
  await page.getByRole('textbox', { name: 'Edit comment' }).fill('A better answer');
  await findButton(page, 'Save').click();
  await expect(page.getByText('Edited')).toBeVisible();
  await expect(page.getByText('A better answer')).toBeVisible();

  await findButton(page, 'Comment options').click();
  await findButton(page, 'Delete comment').click();
  await confirmDialog(page, 'Delete');
  await expect(findButton(page, 'Comment, 0 comments')).toBeVisible();
});

test('a comment on a post that fills the screen is scrolled into view', async ({ page }) => {
  const member = await joinCommunity();
  const post = await createPost(member, 'A long reminder.\n'.repeat(60));
  await openApp(page, `/posts/${post.id}`, { seed: member.seed });

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('An answer');
  await findButton(page, 'Send comment').click();

  await expect(findButton(page, 'Comment options')).toBeInViewport();
});

test('the third report hides a post', async ({ page }) => {
  const post = await createPost(await joinCommunity(), createUniqueText('An advert'));
  await reportAsNewMembers(post.id, 2);
  await openApp(page, '/feed', { seed: (await createMember()).seed });

  await chooseOption(page, post.text, 'Report post');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await findButton(page, 'Send report').click();
  await page.getByText('Thank you. We’ll review it.').waitFor();
  await page.goto(`/posts/${post.id}`);

  await expect(page.getByText('This post is no longer here')).toBeVisible();
});

test('the author of a hidden post sees why', async ({ page }) => {
  const author = await joinCommunity();
  const post = await createPost(author, createUniqueText('An advert'));
  await reportAsNewMembers(post.id, 3);

  await openApp(page, '/feed', { seed: author.seed });

  await expect(findPost(page, post.text)).toContainText('Reported for: Spam or a scam');
});

test('a blocked author’s post leaves the feed until the author is unblocked', async ({ page }) => {
  const post = await createPost(await joinCommunity(), createUniqueText('An opinion'));
  await openApp(page, '/feed', { seed: (await createMember()).seed });

  await chooseOption(page, post.text, 'Block this person');
  await confirmDialog(page, 'Block');
  await expect(findPost(page, post.text)).toHaveCount(0);

  await findButton(page, 'Rules and safety').click();
  await findButton(page, 'Blocked people').click();
  await findButton(page, 'Unblock').click();
  await page.getByText('You haven’t blocked anyone').waitFor();
  await findButton(page, 'Back').click();
  await findButton(page, 'Back').click();
  await expect(findPost(page, post.text)).toBeVisible();
});

test('a new avatar is shown on the profile', async ({ page }) => {
  await openApp(page, '/account', { seed: (await createMember()).seed });

  await pickFiles(page, 'Add a photo', ['tiles.jpg']);

  await expect.poll(() => readImageWidth(findButton(page, 'Change photo'))).toBe(960);
});

test('the offline feed loads on a retry', async ({ page }) => {
  const reconnectApi = await disconnectApi(page);
  await openApp(page, '/feed');
  await findButton(page, 'Try again').waitFor();

  await reconnectApi();
  await findButton(page, 'Try again').click();

  await expect(page.getByRole('article').first()).toBeVisible();
});

test('scrolling to the end of a page loads the next one', async ({ page }) => {
  const authors = [await joinCommunity(), await joinCommunity()];
  const oldestPost = await createPost(authors[0], createUniqueText('Oldest'));
  for (let index = 0; index < 22; index++) await createPost(authors[index % 2], `Post ${index}`);
  await openApp(page, '/feed');
  await page.getByRole('article').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(findPost(page, oldestPost.text)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
