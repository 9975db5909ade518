import { API_URL, createMember, createOperator } from './support/api';
import { expect, getEvents, openApp, test } from './support/app';
import { createComment, createPost, createUniqueText, joinCommunity } from './support/feed';
import { createProduct, placeOrder } from './support/shop';

/** Starts the app as a tap on a notification for `route` would. */
function launchFromNotification(page, member, route) {
  return openApp(page, '/', { seed: member.seed, options: { launchNotificationData: { route } } });
}

test('a tap opens the order from a cold start', async ({ page }) => {
  const member = await createMember();
  const order = await placeOrder(member, [await createProduct(await createOperator())]);

  await launchFromNotification(page, member, `/orders/${order.id}`);

  await expect(page.getByText(`Order #${order.number}`).first()).toBeVisible();
});

test('a tap opens the commented post from a cold start', async ({ page }) => {
  const member = await joinCommunity();
  const post = await createPost(member, createUniqueText('Post'));
  const comment = await createComment(await joinCommunity(), post, createUniqueText('Comment'));

  await launchFromNotification(page, member, `/posts/${post.id}`);

  await expect(page.getByText(comment.text)).toBeVisible();
});

test('the token is registered for a session, and deleted at sign-out', async ({ page }) => {
  const member = await createMember();
  const registration = page.waitForResponse(`${API_URL}/me/push-device`);
  await openApp(page, '/account', { seed: member.seed });
  expect((await registration).status()).toBe(204);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => getEvents(page, 'deletePushToken')).toHaveLength(1);
});
