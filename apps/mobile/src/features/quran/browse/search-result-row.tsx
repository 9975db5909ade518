import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAyahExcerpt, highlightAyah } from '../../../domain/quran';
import { highlightTranslation } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { Banner, SectionTitle, SPACING } from '../../../ui';
import { useReferenceFormatter } from '../use-reference-formatter';
import { ExcerptRow } from './excerpt-row';
import type { SearchItem } from './search-items';
import { SectionRow } from './section-row';
import { SurahRow } from './surah-row';

export function SearchResultRow({ item, query }: { item: SearchItem; query: string }): ReactNode {
  const { t } = useLocalization();
  const { formatAyahLimit } = useReferenceFormatter();
  switch (item.kind) {
    case 'surah':
      return <SurahRow surah={item.surah} />;
    case 'juz':
    case 'page':
      return <SectionRow {...item} />;
    case 'ayah':
      return <ExcerptRow reference={item.reference} segments={createAyahExcerpt(item.reference)} />;
    case 'arabicMatch':
      return (
        <ExcerptRow reference={item.reference} segments={highlightAyah(item.reference, query)} />
      );
    case 'translationMatch':
      return (
        <ExcerptRow
          reference={item.reference}
          translation={item.translation}
          segments={highlightTranslation(item.translation, item.reference, query)}
        />
      );
    case 'arabicHeading':
    case 'translationHeading':
      return (
        <View style={styles.heading}>
          <SectionTitle>
            {t(`quran.search.${item.kind}`, { ayahs: t('quran.ayahCount', { count: item.count }) })}
          </SectionTitle>
        </View>
      );
    case 'unknownSurah':
      return (
        <View role="alert" style={styles.banner}>
          <Banner message={t('quran.unknownSurah')} />
        </View>
      );
    case 'unknownAyah':
      return (
        <>
          <View role="alert" style={styles.banner}>
            <Banner message={formatAyahLimit(item.surah)} />
          </View>
          <SurahRow surah={item.surah} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md },
  banner: { paddingHorizontal: SPACING.lg },
});
