export {
  findGuide,
  getMakhraj,
  getStepRecitations,
  listBundledCourses,
  listJanazahGuides,
  listMasalas,
  listNamazGuides,
  listRakahRows,
} from './bundled-content';
export {
  type CourseProgress,
  findLessonToResume,
  getCourseStatus,
  getProgressId,
} from './course-progress';
export { listConfusedLetters, listLetterEntries } from './letters';
export { searchMasalas } from './masala-search';
export { selectArabicVoice, type Voice } from './voice';
