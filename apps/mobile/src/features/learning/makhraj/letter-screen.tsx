import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listLetterEntries } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import {
  Card,
  Deferred,
  Row,
  Screen,
  ScriptureText,
  SectionTitle,
  SPACING,
  Text,
} from '../../../ui';
import { PagerButtons } from '../../library';
import { TextAudio } from '../audio/text-audio';
import { AyahCard } from '../components/ayah-card';
import { ExampleTiles } from '../components/example-tiles';
import { MissingContentScreen } from '../components/missing-content-screen';
import { MouthDiagram } from '../illustrations/mouth-diagram';
import { ConfusedLetters } from './confused-letters';

export function LetterScreen(): ReactNode {
  const { t, language } = useLocalization();
  const { letterId } = useLocalSearchParams<{ letterId: string }>();
  const entries = listLetterEntries();
  const letterIndex = entries.findIndex(({ letter }) => letter.id === letterId);
  const entry = entries[letterIndex];
  if (!entry) return <MissingContentScreen title={t('learning.makhraj.title')} />;

  const { letter, point } = entry;
  return (
    <Screen
      key={letter.id}
      title={letter.name[language]}
      subtitle={t(`learning.makhraj.regions.${point.region}`)}
      footer={
        <PagerButtons
          index={letterIndex}
          pageCount={entries.length}
          onChangeIndex={(index) => router.setParams({ letterId: entries[index]?.letter.id })}
        />
      }
    >
      <MouthDiagram
        pointId={point.id}
        label={t('learning.makhraj.diagram', { point: point.description[language] })}
      />
      <Card>
        <Row gap={SPACING.md}>
          <ScriptureText
            size={44}
            color="primary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.glyph}
          >
            {letter.glyph}
          </ScriptureText>
          <Text weight="semibold" style={styles.description}>
            {point.description[language]}
          </Text>
        </Row>
        <Text>{letter.tip[language]}</Text>
        <ExampleTiles examples={letter.syllables.split(' ')} />
        <TextAudio clipId={letter.id} title={letter.name[language]} text={letter.syllables} />
      </Card>
      <Deferred>
        <ConfusedLetters letterId={letter.id} />
        <SectionTitle>{t('learning.makhraj.example')}</SectionTitle>
        <AyahCard quran={letter.example} highlightedGlyph={letter.glyph} />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glyph: { minWidth: 64 },
  description: { flex: 1 },
});
