import path from 'node:path';
import {
  confirmDialog,
  fillLanguages,
  findButton,
  findField,
  pickFile,
  test,
} from './support/admin';
import { disconnectApi } from './support/api';
import { expect, openApp } from './support/app';
import { createUniqueText } from './support/feed';

const CLIP_PATH = path.join(__dirname, '../server/internal/media/mediafile/testdata/sound.m4a');

async function publish(consolePage) {
  await findButton(consolePage, 'Publish').click();
  await confirmDialog(consolePage, 'Publish');
  await consolePage.getByText('It’s published.').waitFor();
}

async function withdraw(consolePage) {
  await findButton(consolePage, 'Withdraw').click();
  await confirmDialog(consolePage, 'Withdraw');
  await consolePage.getByText('It’s withdrawn from the app.').waitFor();
}

async function writeHadith(consolePage, meaning) {
  await consolePage.goto('content/hadith');
  await findButton(consolePage, 'New hadith').click();
  await findField(consolePage, 'Arabic text').fill('نَصٌّ لِلتَّجْرِبَةِ');
  await fillLanguages(consolePage, 'Meaning', meaning);
  await findField(consolePage, 'Hadith number').fill('1');
  return consolePage.url().split('/').at(-1);
}

async function fillLesson(lesson, title) {
  await fillLanguages(lesson, 'Lesson title', title);
  for (const label of ['Heading', 'Text', 'Question', 'Answer 1', 'Answer 2'])
    await fillLanguages(lesson, label, `${label} of ${title}`);
}

test('a published hadith appears in the app and stays there offline', async ({
  page,
  consolePage,
}) => {
  const meaning = createUniqueText('Test meaning');
  const id = await writeHadith(consolePage, meaning);
  await publish(consolePage);

  await openApp(page, `/hadith/${id}`);
  await expect(page.getByText(meaning)).toBeVisible();
  await disconnectApi(page);
  await page.reload();

  await expect(page.getByText(meaning)).toBeVisible();
});

test('a published course appears in the app in its order and stays there offline', async ({
  page,
  consolePage,
}) => {
  test.slow();
  const title = createUniqueText('Test course');
  await consolePage.goto('content/course');
  await findButton(consolePage, 'New course').click();
  await fillLanguages(consolePage, 'Course title', title);
  await fillLanguages(consolePage, 'Summary', 'Two lessons');
  await fillLesson(
    consolePage.getByRole('group', { name: 'Lesson 1', exact: true }),
    'Written first',
  );
  await findButton(consolePage, 'Add a lesson').click();
  await fillLesson(
    consolePage.getByRole('group', { name: 'Lesson 2', exact: true }),
    'Written second',
  );
  await findButton(consolePage, 'Move lesson 2 earlier').click();
  await publish(consolePage);

  await openApp(page, '/courses');
  await findButton(page, new RegExp(`^${title}`)).click();
  await disconnectApi(page);
  await page.reload();

  await expect(findButton(page, /^Written/)).toContainText(['Written second', 'Written first']);
  await findButton(page, /^Written second/).click();
  await expect(page.getByText('Text of Written second')).toBeVisible();
});

test('a withdrawn hadith leaves the app', async ({ page, consolePage }) => {
  const meaning = createUniqueText('Test meaning');
  const id = await writeHadith(consolePage, meaning);
  await publish(consolePage);
  await openApp(page, `/hadith/${id}`);
  await page.getByText(meaning).waitFor();

  await withdraw(consolePage);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'This text isn’t available' })).toBeVisible();
});

test('a correction to a bundled dua replaces it in the app', async ({ page, consolePage }) => {
  const note = createUniqueText('Test note');
  await consolePage.goto('content/dua?view=built-in&search=kursi');
  await consolePage.getByRole('link', { name: 'Ayat al-Kursi' }).click();

  await fillLanguages(consolePage, 'When or how to say it', note);
  await publish(consolePage);

  await openApp(page, '/duas/ayat-al-kursi');
  await expect(page.getByText(note)).toBeVisible();
});

test('publishing points to a missing translation', async ({ consolePage }) => {
  await writeHadith(consolePage, 'Test meaning');
  const turkishField = findField(consolePage.getByRole('group', { name: 'Meaning' }), 'Turkish');
  await turkishField.fill(' ');

  await findButton(consolePage, 'Publish').click();

  await expect(turkishField).toBeFocused();
  await expect(consolePage.getByText('Fill this in.')).toHaveCount(1);
});

test('publishing refuses an ayah that does not exist', async ({ consolePage }) => {
  await consolePage.goto('content/dua/ayat-al-kursi');
  await findField(consolePage, 'Ayah').fill('287');

  await findButton(consolePage, 'Publish').click();

  await expect(consolePage.getByText('This surah has 286 ayahs.')).toBeVisible();
});

test('an incomplete draft survives a reload', async ({ consolePage }) => {
  await consolePage.goto('content/dua');
  await findButton(consolePage, 'New dua').click();
  await findField(consolePage, 'Pronunciation in Latin letters').fill('Bismillah');
  await findButton(consolePage, 'Save draft').click();
  await consolePage.getByText('The draft is saved').waitFor();

  await consolePage.reload();

  await expect(findField(consolePage, 'Pronunciation in Latin letters')).toHaveValue('Bismillah');
});

test('an uploaded recording is published for its guide step', async ({ consolePage, operator }) => {
  await consolePage.goto('content/clip');
  const step = consolePage.getByRole('article').last();

  await pickFile(consolePage, findButton(step, /^(Upload|Replace)$/), CLIP_PATH);
  await findButton(step, 'Publish').click();

  await findButton(step, 'Withdraw').waitFor();
  const { published } = await operator.call('GET', '/admin/content/clip/visiting-graves');
  expect(published.url).toBe(await step.locator('audio').getAttribute('src'));
});

test('discarding the draft of a new item deletes it', async ({ consolePage }) => {
  const meaning = createUniqueText('Test meaning');
  await writeHadith(consolePage, meaning);
  await findButton(consolePage, 'Save draft').click();

  await findButton(consolePage, 'Discard draft').click();
  await confirmDialog(consolePage, 'Discard draft');

  await consolePage.getByRole('searchbox').fill(meaning);
  await expect(consolePage.getByText('Nothing matches')).toBeVisible();
});

test('after a conflict, the other operator’s draft can be loaded', async ({
  consolePage,
  operator,
}) => {
  const id = await writeHadith(consolePage, 'My meaning');
  const document = { id, topic: 'faith', arabic: 'نصهم' };
  await operator.call('PUT', `/admin/content/hadith/${id}/draft`, { version: 0, document });

  await findButton(consolePage, 'Save draft').click();
  await findButton(consolePage, 'Discard mine and load theirs').click();

  await expect(findField(consolePage, 'Arabic text')).toHaveValue(document.arabic);
});
