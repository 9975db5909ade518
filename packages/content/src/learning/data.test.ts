import { z } from 'zod';
import foundations from '../../data/learning/courses/foundations.json';
import learningToPray from '../../data/learning/courses/learning-to-pray.json';
import readingQuran from '../../data/learning/courses/reading-quran.json';
import janazahGuides from '../../data/learning/janazah-guides.json';
import makhraj from '../../data/learning/makhraj.json';
import masalas from '../../data/learning/masala.json';
import namazGuides from '../../data/learning/namaz-guides.json';
import rakahRows from '../../data/learning/rakah-table.json';
import recitations from '../../data/learning/recitations.json';
import {
  courseSchema,
  guideSchema,
  makhrajSchema,
  MASALA_TOPICS,
  masalaSchema,
  rakahRowSchema,
  SPOKEN_TEXT_IDS,
  stepRecitationsSchema,
} from '.';

const courses = [foundations, learningToPray, readingQuran];
const guides = [...namazGuides, ...janazahGuides];
const letters = makhraj.points.flatMap((point) => point.letters);

test.each([
  ['courses', z.array(courseSchema), courses],
  ['guides', z.array(guideSchema), guides],
  ['makhraj', makhrajSchema, makhraj],
  ['masalas', z.array(masalaSchema), masalas],
  ['rakah rows', z.array(rakahRowSchema), rakahRows],
  ['recitations', stepRecitationsSchema, recitations],
])(
  'the %s match their schema in all four languages, with no unknown field',
  (_name, schema, data) => {
    expect(schema.parse(data)).toEqual(data);
  },
);

test.each([
  ['guide', guides.map(({ id }) => id)],
  ['step', guides.flatMap((guide) => guide.steps.map(({ id }) => id))],
  ['masala', masalas.map(({ id }) => id)],
  ['clip', [...SPOKEN_TEXT_IDS, ...letters.map(({ id }) => id)]],
])('%s ids are unique', (_name, ids) => {
  expect(new Set(ids).size).toBe(ids.length);
});

test('makhraj has each of the 28 letters and hamzah once', () => {
  const expectedGlyphs = [...'ابتثجحخدذرزسشصضطظعغفقكلمنهويء'];

  expect(letters.map(({ glyph }) => glyph).sort()).toEqual(expectedGlyphs.sort());
});

test('every confused pair names existing letters', () => {
  const pairedIds = makhraj.confusedPairs.flatMap((pair) => pair.letterIds);

  expect(letters.map(({ id }) => id)).toEqual(expect.arrayContaining(pairedIds));
});

test('there are at least 40 masalas', () => {
  expect(masalas.length).toBeGreaterThanOrEqual(40);
});

test('every topic has a masala', () => {
  expect(new Set(masalas.map(({ topic }) => topic))).toEqual(new Set(MASALA_TOPICS));
});

test.each(courses)('the course $id has at least six lessons', ({ lessons }) => {
  expect(lessons.length).toBeGreaterThanOrEqual(6);
});

test('the rakah table has the agreed fard counts', () => {
  const fardCounts = rakahRows.map(({ prayer, units }) => [
    prayer,
    units.find(({ kind }) => kind === 'fard').rakahCount,
  ]);

  expect(Object.fromEntries(fardCounts)).toEqual({
    fajr: 2,
    dhuhr: 4,
    asr: 4,
    maghrib: 3,
    isha: 4,
    jumuah: 2,
  });
});

test('courseSchema rejects a correctIndex that names no option', () => {
  const course = structuredClone(foundations);
  course.lessons[0].quiz[0].correctIndex = 3;

  expect(() => courseSchema.parse(course)).toThrow('correctIndex must be less than');
});

test('courseSchema rejects two lessons with the same id', () => {
  const [lesson] = foundations.lessons;

  expect(() => courseSchema.parse({ ...foundations, lessons: [lesson, lesson] })).toThrow(
    'lesson ids must be unique',
  );
});
