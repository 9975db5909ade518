import { getProgressId } from '../apps/mobile/src/domain/learning';
import { courseProgressTable } from '../apps/mobile/src/store';
import readingQuran from '../packages/content/data/learning/courses/reading-quran.json';
import masalas from '../packages/content/data/learning/masala.json';
import { disconnectApi } from './support/api';
import { defineScreenshots } from './support/screenshots';

const COURSE_PATH = `/courses/${readingQuran.id}`;
const [firstLesson, secondLesson] = readingQuran.lessons;

function createProgressScenario(completedLessons) {
  return {
    seed(store) {
      for (const { id: lessonId } of completedLessons) {
        const row = { courseId: readingQuran.id, lessonId, completedAt: '2027-01-09T10:00:00Z' };
        store.setRow(courseProgressTable, getProgressId(readingQuran.id, lessonId), row);
      }
    },
  };
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function selectStep(index) {
  return async ({ page, t }) => {
    await pressButton(page, t('learning.guide.allSteps'));
    await page.getByRole('radio').nth(index).click();
  };
}

async function passQuiz({ page, t, language }) {
  await pressButton(page, t('learning.quiz.start'));
  for (const { options, correctIndex } of firstLesson.quiz) {
    await pressButton(page, options[correctIndex][language]);
    await pressButton(page, t('common.continue'));
  }
}

defineScreenshots('learning', [
  { name: 'namaz', path: '/namaz' },
  { name: 'wudu-step', path: '/guide/wudu', prepare: selectStep(6) },
  { name: 'prayer-step', path: '/guide/prayer', prepare: selectStep(7) },
  {
    name: 'last-step',
    path: '/guide/wudu',
    async prepare(context) {
      await selectStep(9)(context);
      await context.page
        .getByText(context.t('learning.basis'), { exact: true })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'no-voice',
    path: '/guide/tayammum',
    scenario: { options: { speechVoices: [] } },
    prepare: ({ page, t }) => page.getByText(t('learning.audio.noVoice')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'audio-offline',
    path: '/namaz/surahs/al-kawthar',
    scenario: async ({ page }) => void (await disconnectApi(page)),
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('learning.audio.listen') }).click();
      await page.getByText(t('learning.audio.recordingUnavailable')).waitFor();
    },
  },
  {
    name: 'step-list',
    path: '/guide/prayer',
    prepare: ({ page, t }) => pressButton(page, t('learning.guide.allSteps')),
  },
  { name: 'rakah-table', path: '/namaz/rakahs' },
  { name: 'surahs', path: '/namaz/surahs' },
  { name: 'surah', path: '/namaz/surahs/al-kawthar' },
  { name: 'janazah', path: '/janazah' },
  { name: 'makhraj', path: '/makhraj' },
  { name: 'letter', path: '/makhraj/letter-qaf' },
  {
    name: 'letter-example',
    path: '/makhraj/letter-sin',
    async prepare({ page, t }) {
      await page.getByText(t('learning.audio.recitation')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'masala',
    path: '/masala',
    prepare: ({ page, language }) => pressButton(page, masalas[0].question[language]),
  },
  {
    name: 'masala-empty',
    path: '/masala',
    prepare: ({ page }) => page.getByRole('searchbox').fill('xyz'),
  },
  {
    name: 'courses',
    path: '/courses',
    scenario: createProgressScenario([firstLesson]),
    prepare: ({ page, language }) => page.getByText(secondLesson.title[language]).waitFor(),
  },
  {
    name: 'course',
    path: COURSE_PATH,
    scenario: createProgressScenario([firstLesson]),
    prepare: ({ page, language }) => page.getByText(secondLesson.title[language]).waitFor(),
  },
  {
    name: 'lesson',
    path: `${COURSE_PATH}/${secondLesson.id}`,
    prepare: ({ page, t }) => page.getByText(t('learning.quiz.start')).waitFor(),
  },
  {
    name: 'quiz-wrong',
    path: `${COURSE_PATH}/${secondLesson.id}`,
    async prepare({ page, t, language }) {
      const [{ options, correctIndex }] = secondLesson.quiz;
      await pressButton(page, t('learning.quiz.start'));
      await pressButton(page, options.at(correctIndex - 1)[language]);
    },
  },
  {
    name: 'quiz-correct',
    path: `${COURSE_PATH}/${firstLesson.id}`,
    async prepare({ page, t, language }) {
      const [{ options, correctIndex }] = firstLesson.quiz;
      await pressButton(page, t('learning.quiz.start'));
      await pressButton(page, options[correctIndex][language]);
    },
  },
  { name: 'lesson-complete', path: `${COURSE_PATH}/${firstLesson.id}`, prepare: passQuiz },
  {
    name: 'course-complete',
    path: `${COURSE_PATH}/${firstLesson.id}`,
    scenario: createProgressScenario(readingQuran.lessons.slice(1)),
    prepare: passQuiz,
  },
  { name: 'missing', path: '/guide/no-such-guide' },
]);
