import type { LessonSection } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { SPACING, Text } from '../../../ui';
import { AyahCard } from '../components/ayah-card';
import { ExampleTiles } from '../components/example-tiles';
import { RecitationCard } from '../components/recitation-card';
import { Illustration } from '../illustrations/illustration';

export function LessonSectionView({ section }: { section: LessonSection }): ReactNode {
  const { language } = useLocalization();
  return (
    <View style={{ gap: SPACING.md, marginVertical: SPACING.sm }}>
      {section.illustration && <Illustration id={section.illustration} />}
      <View style={{ gap: SPACING.xs, paddingHorizontal: SPACING.xs }}>
        <Text role="heading" variant="heading">
          {section.heading[language]}
        </Text>
        <Text>{section.text[language]}</Text>
      </View>
      {section.examples && <ExampleTiles examples={section.examples} />}
      {section.quran && <AyahCard quran={section.quran} />}
      {section.recitationId && <RecitationCard id={section.recitationId} />}
    </View>
  );
}
