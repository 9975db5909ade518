import type { Course, Dua, Hadith, Source } from '@islamic-all-one/content';
import foundations from '@islamic-all-one/content/data/learning/courses/foundations.json';
import learningToPray from '@islamic-all-one/content/data/learning/courses/learning-to-pray.json';
import readingQuran from '@islamic-all-one/content/data/learning/courses/reading-quran.json';
import {
  BookOpenTextIcon,
  GraduationCapIcon,
  HandsPrayingIcon,
  type Icon,
} from '@phosphor-icons/react';
import { formatCount } from '../../ui/format';
import type { Language } from '../../ui/languages';
import { BUNDLED_DUAS, BUNDLED_HADITH } from './bundled-items';
import type { ContentItem } from './content-api';
import { type ContentDocument, createContentId, type Incomplete } from './document';
import { COLLECTION_LABELS, OCCASION_LABELS } from './labels';

export type EditableKind = 'hadith' | 'dua' | 'course';

interface KindDefinition {
  listTitle: string;
  icon: Icon;
  detailHeader: string;
  bundledDocuments: (ContentDocument & { id: string })[];
  createFields(): ContentDocument;
  /** The two columns of the list. */
  summarize(document: ContentDocument): { title?: string; detail?: string };
}

export const createSource = (): ContentDocument => ({ collection: 'bukhari' });
export const createSection = (): ContentDocument => ({ heading: {}, text: {} });
export const createQuestion = (): ContentDocument => ({ options: [{}, {}], correctIndex: 0 });
export const createLesson = (): ContentDocument => ({
  id: createContentId('lesson'),
  sections: [createSection()],
  quiz: [createQuestion()],
});

export function formatSource(
  source: Incomplete<Source> = {},
  languageCode: Language['code'] = 'en',
): string | undefined {
  if ('collection' in source && source.collection)
    return `${COLLECTION_LABELS[source.collection]} ${source.number ?? ''}`;
  return 'reference' in source ? source.reference?.[languageCode] : undefined;
}

export const CONTENT_KINDS: Record<EditableKind, KindDefinition> = {
  hadith: {
    listTitle: 'Hadith',
    icon: BookOpenTextIcon,
    detailHeader: 'Source',
    bundledDocuments: BUNDLED_HADITH,
    createFields: () => ({ topic: 'general', source: createSource() }),
    summarize: ({ title, meaning, source }: Incomplete<Hadith>) => ({
      title: title?.en || meaning?.en,
      detail: formatSource(source),
    }),
  },
  dua: {
    listTitle: 'Duas',
    icon: HandsPrayingIcon,
    detailHeader: 'Occasions',
    bundledDocuments: BUNDLED_DUAS,
    createFields: () => ({
      occasions: [],
      repeatCount: 1,
      recitation: { arabic: '', source: createSource(), pronunciation: {} },
    }),
    summarize: ({ title, occasions = [] }: Incomplete<Dua>) => ({
      title: title?.en,
      detail: occasions.map((occasion) => OCCASION_LABELS[occasion]).join(', '),
    }),
  },
  course: {
    listTitle: 'Courses',
    icon: GraduationCapIcon,
    detailHeader: 'Length',
    bundledDocuments: [foundations, learningToPray, readingQuran],
    createFields: () => ({ lessons: [createLesson()] }),
    summarize: ({ title, lessons = [] }: Incomplete<Course>) => ({
      title: title?.en,
      detail: formatCount(lessons.length, 'lesson'),
    }),
  },
};

export function findBundledDocument(kind: EditableKind, id: string): ContentDocument | undefined {
  return CONTENT_KINDS[kind].bundledDocuments.find((document) => document.id === id);
}

/** Returns the draft, or else the published or the bundled document. A new item has none. */
export function findLatestDocument(
  kind: EditableKind,
  item: ContentItem,
): ContentDocument | undefined {
  return (item.draft ?? item.published ?? findBundledDocument(kind, item.id)) as
    ContentDocument | undefined;
}

export function isShownInApp(item: ContentItem, isBundled: boolean): boolean {
  return !item.isWithdrawn && (isBundled || item.published !== undefined);
}
