/* eslint-disable @typescript-eslint/no-require-imports -- each file is evaluated on first use */
import type {
  Course,
  Guide,
  Makhraj,
  Masala,
  RakahRow,
  StepRecitations,
} from '@islamic-all-one/content';

// The content package's tests validate these files against their schemas.

export function listNamazGuides(): Guide[] {
  return require('@islamic-all-one/content/data/learning/namaz-guides.json');
}

export function listJanazahGuides(): Guide[] {
  return require('@islamic-all-one/content/data/learning/janazah-guides.json');
}

export function findGuide(id: string): Guide | undefined {
  const hasId = (guide: Guide): boolean => guide.id === id;
  return listNamazGuides().find(hasId) ?? listJanazahGuides().find(hasId);
}

export function getStepRecitations(): StepRecitations {
  return require('@islamic-all-one/content/data/learning/recitations.json');
}

export function listRakahRows(): RakahRow[] {
  return require('@islamic-all-one/content/data/learning/rakah-table.json');
}

export function listMasalas(): Masala[] {
  return require('@islamic-all-one/content/data/learning/masala.json');
}

export function getMakhraj(): Makhraj {
  return require('@islamic-all-one/content/data/learning/makhraj.json');
}

export function listBundledCourses(): Course[] {
  return [
    require('@islamic-all-one/content/data/learning/courses/foundations.json'),
    require('@islamic-all-one/content/data/learning/courses/learning-to-pray.json'),
    require('@islamic-all-one/content/data/learning/courses/reading-quran.json'),
  ];
}
