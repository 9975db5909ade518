import type { Course, Lesson } from '@islamic-all-one/content';

export interface CourseProgress {
  courseId: string;
  lessonId: string;
  /** An ISO instant in UTC. */
  completedAt: string;
}

type ProgressRows = ReadonlyMap<string, CourseProgress>;

export interface CourseStatus {
  completedLessonIds: string[];
  /** The first lesson that is not completed, or undefined when the course is. */
  nextLesson: Lesson | undefined;
}

export function getProgressId(courseId: string, lessonId: string): string {
  return `${courseId}/${lessonId}`;
}

/** Counts only the lessons that `course` has now: a published version may add or remove some. */
export function getCourseStatus(course: Course, progressRows: ProgressRows): CourseStatus {
  const isCompleted = (lesson: Lesson): boolean =>
    progressRows.has(getProgressId(course.id, lesson.id));
  return {
    completedLessonIds: course.lessons.filter(isCompleted).map((lesson) => lesson.id),
    nextLesson: course.lessons.find((lesson) => !isCompleted(lesson)),
  };
}

/** Returns the next lesson of the unfinished course that was studied most recently. */
export function findLessonToResume(
  courses: readonly Course[],
  progressRows: ProgressRows,
): { course: Course; lesson: Lesson } | undefined {
  const newestFirst = [...progressRows.values()].sort(
    (first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt),
  );
  for (const { courseId } of newestFirst) {
    const course = courses.find(({ id }) => id === courseId);
    const lesson = course && getCourseStatus(course, progressRows).nextLesson;
    if (course && lesson) return { course, lesson };
  }
  return undefined;
}
