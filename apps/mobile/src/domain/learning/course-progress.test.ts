import { findLessonToResume, getCourseStatus, getProgressId } from '.';

function createCourse(id, lessonIds) {
  return { id, lessons: lessonIds.map((lessonId) => ({ id: lessonId })) };
}

/** Each completion is `[courseId, lessonId, dayOfMonth]`. */
function createProgressRows(...completions) {
  return new Map(
    completions.map(([courseId, lessonId, day = 1]) => [
      getProgressId(courseId, lessonId),
      { courseId, lessonId, completedAt: new Date(Date.UTC(2027, 0, day)).toISOString() },
    ]),
  );
}

const prayerCourse = createCourse('prayer', ['one', 'two', 'three']);
const quranCourse = createCourse('quran', ['one', 'two']);

describe('getCourseStatus', () => {
  test('selects a skipped lesson as the next one', () => {
    const rows = createProgressRows(['prayer', 'one'], ['prayer', 'three']);

    expect(getCourseStatus(prayerCourse, rows).nextLesson.id).toBe('two');
  });

  test('has no next lesson when all are completed', () => {
    const rows = createProgressRows(['quran', 'one'], ['quran', 'two']);

    expect(getCourseStatus(quranCourse, rows).nextLesson).toBeUndefined();
  });

  test('ignores the same lesson id in another course', () => {
    const rows = createProgressRows(['quran', 'one']);

    expect(getCourseStatus(prayerCourse, rows).completedLessonIds).toEqual([]);
  });

  test('ignores a lesson that was removed from the course', () => {
    const rows = createProgressRows(['quran', 'one'], ['quran', 'removed']);

    expect(getCourseStatus(quranCourse, rows).completedLessonIds).toEqual(['one']);
  });
});

describe('findLessonToResume', () => {
  const courses = [prayerCourse, quranCourse];

  test('returns undefined before any lesson is completed', () => {
    expect(findLessonToResume(courses, createProgressRows())).toBeUndefined();
  });

  test('selects the most recently studied course', () => {
    const rows = createProgressRows(['prayer', 'one', 1], ['quran', 'one', 2]);

    expect(findLessonToResume(courses, rows)).toEqual({
      course: quranCourse,
      lesson: { id: 'two' },
    });
  });

  test('skips a completed course', () => {
    const rows = createProgressRows(['prayer', 'one', 1], ['quran', 'one', 2], ['quran', 'two', 3]);

    expect(findLessonToResume(courses, rows).course).toBe(prayerCourse);
  });

  test('skips a withdrawn course', () => {
    const rows = createProgressRows(['prayer', 'one', 1], ['withdrawn', 'one', 2]);

    expect(findLessonToResume(courses, rows).course).toBe(prayerCourse);
  });
});
