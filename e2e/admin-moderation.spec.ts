import { confirmDialog, findButton, test } from './support/admin';
import { expect, openApp } from './support/app';
import { createPost, createUniqueText, joinCommunity, reportAsNewMembers } from './support/feed';

async function createReportedPost(reporterCount) {
  const author = await joinCommunity();
  const post = await createPost(author, createUniqueText('A reported post'));
  await reportAsNewMembers(post.id, reporterCount);
  return { author, post };
}

async function openReport(consolePage, post) {
  await consolePage.goto('reports');
  return consolePage.getByRole('article').filter({ hasText: post.text });
}

test('a post hidden by three reports is restored', async ({ page, consolePage }) => {
  const { post } = await createReportedPost(3);
  await openApp(page, `/posts/${post.id}`);
  await page.getByText('This post is no longer here').waitFor();

  const report = await openReport(consolePage, post);
  await expect(report).toContainText('Spam × 3');
  await findButton(report, 'Restore').click();
  await expect(report).toHaveCount(0);

  await page.reload();
  await expect(page.getByText(post.text)).toBeVisible();
});

test('a suspension from the queue holds until it is lifted', async ({ consolePage }) => {
  const { author, post } = await createReportedPost(1);
  const report = await openReport(consolePage, post);

  await findButton(report, 'Suspend user').click();
  await confirmDialog(consolePage, 'Suspend');
  await report.getByText('Author suspended').waitFor();
  expect((await author.call('GET', '/me')).isSuspended).toBe(true);

  await consolePage.getByRole('link', { name: 'Suspended users' }).click();
  await findButton(
    consolePage.getByRole('row', { name: author.user.email }),
    'Lift suspension',
  ).click();
  await confirmDialog(consolePage, 'Lift suspension');
  await expect.poll(async () => (await author.call('GET', '/me')).isSuspended).toBe(false);
});

test('a removed post leaves the queue and is marked for its author', async ({ consolePage }) => {
  const { author, post } = await createReportedPost(1);
  const report = await openReport(consolePage, post);

  await findButton(report, 'Remove').click();
  await confirmDialog(consolePage, 'Remove');

  await expect(report).toHaveCount(0);
  expect((await author.call('GET', `/posts/${post.id}`)).status).toBe('removed');
});
