import foundations from '../packages/content/data/learning/courses/foundations.json';
import { expect, openApp, test } from './support/app';

/** Each tile, the controls that lead from it to a text, and words of that text. */
const READ_AND_LEARN_TILES = [
  { tile: 'Hadith', controls: [], expectedText: /Sahih (al-Bukhari|Muslim) \d+/ },
  { tile: 'Duas', controls: [/^Morning/], expectedText: /the Living, the Sustainer/ },
  { tile: '99 Names', controls: [], expectedText: /Ar-Rahman/ },
  { tile: 'Kalimas', controls: [], expectedText: /Messenger of Allah/ },
  {
    tile: 'Namaz',
    controls: [/^Ten short surahs/, /al-Ikhlas/],
    expectedText: /Qul huwallahu ahad/,
  },
  { tile: 'Makhraj', controls: [/^Qaf$/], expectedText: /A deep, heavy k/ },
  { tile: 'Masala', controls: [/^What breaks wudu/], expectedText: /including wind/ },
  {
    tile: 'Courses',
    controls: [/^Foundations of Islam/, /^Allah is One/],
    expectedText: /This belief is called tawhid/,
  },
  { tile: 'Janazah', controls: [/^The funeral prayer/], expectedText: /no azan, ruku or sajdah/ },
];

/** Aborts every request that is not for the preview's own files, which a phone has installed. */
function goOffline(page, baseURL) {
  const previewOrigin = new URL(baseURL).origin;
  return page.route(
    (url) => url.origin !== previewOrigin,
    (route) => route.abort('internetdisconnected'),
  );
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

for (const { tile, controls, expectedText } of READ_AND_LEARN_TILES) {
  test(`the ${tile} tile opens real content offline`, async ({ page, baseURL }) => {
    await goOffline(page, baseURL);
    await openApp(page, '/tools');

    for (const name of [tile, ...controls]) await pressButton(page, name);

    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  });
}

test('course progress survives a restart', async ({ page, baseURL }) => {
  const [firstLesson, secondLesson] = foundations.lessons;
  await goOffline(page, baseURL);
  await openApp(page, '/courses/foundations');
  await pressButton(page, 'Start the course');
  await pressButton(page, 'Take the quiz');
  for (const { options, correctIndex } of firstLesson.quiz) {
    await pressButton(page, options[correctIndex].en);
    await pressButton(page, 'Continue');
  }
  await expect(page.getByRole('heading', { name: 'Lesson complete' })).toBeVisible();

  await page.goto('/courses');

  await expect(page.getByText('Lessons done: 1 of 6')).toBeVisible();
  await expect(
    page.getByRole('button', { name: `Continue learning, ${secondLesson.title.en}` }),
  ).toBeVisible();
});

test('an ayah says that it cannot play offline', async ({ page, baseURL }) => {
  await goOffline(page, baseURL);
  await openApp(page, '/namaz/surahs/al-ikhlas');

  await pressButton(page, /^Listen/);

  await expect(page.getByText(/Check your connection/)).toBeVisible();
});
