import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createMember } from './api';

export function getDemoFilePath(fileName) {
  return path.join(__dirname, '../../server/dev/feed_media', fileName);
}

/** Tests share one feed, so each finds its posts by a text of its own. */
export function createUniqueText(text) {
  return `${text} ${randomUUID().slice(0, 8)}`;
}

/** Returns a new member who has accepted the community rules. */
export async function joinCommunity(options) {
  const member = await createMember(options);
  await member.call('PUT', '/community/rule-acceptance');
  return member;
}

export function createPost(member, text) {
  return member.call('POST', '/posts', { idempotencyKey: randomUUID(), text });
}

export function createComment(member, post, text) {
  return member.call('POST', `/posts/${post.id}/comments`, { idempotencyKey: randomUUID(), text });
}

export async function reportAsNewMembers(targetId, reporterCount) {
  for (let index = 0; index < reporterCount; index++) {
    await (await createMember()).call('POST', '/reports', { targetId, reason: 'spam' });
  }
}

/** Presses the button that opens the picker, and picks files of the demo data. */
export async function pickFiles(page, buttonName, fileNames) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(fileNames.map(getDemoFilePath));
}
