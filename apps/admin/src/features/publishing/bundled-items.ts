import type { Dua, Hadith } from '@islamic-all-one/content';

export const BUNDLED_HADITH = Object.values(
  import.meta.glob<Hadith[]>('../../../../../packages/content/data/hadith/*.json', {
    eager: true,
    import: 'default',
  }),
).flat();

export const BUNDLED_DUAS = Object.values(
  import.meta.glob<Dua[]>('../../../../../packages/content/data/duas/*.json', {
    eager: true,
    import: 'default',
  }),
).flat();
