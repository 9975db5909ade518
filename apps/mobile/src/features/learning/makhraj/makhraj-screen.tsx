import { ARTICULATION_REGIONS } from '@islamic-all-one/content';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getMakhraj } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { FeatureCard, ListCard, Row, Screen, SectionTitle, SPACING, Text } from '../../../ui';
import { ReviewNotice } from '../components/review-notice';
import { LetterTile } from './letter-tile';

export function MakhrajScreen(): ReactNode {
  const { t, language } = useLocalization();
  const { points } = getMakhraj();
  return (
    <Screen title={t('learning.makhraj.title')}>
      <FeatureCard style={{ gap: SPACING.xs }}>
        <Text variant="heading" color="gold">
          {t('learning.makhraj.introTitle')}
        </Text>
        <Text variant="label" color="onImage">
          {t('learning.makhraj.intro')}
        </Text>
      </FeatureCard>
      {ARTICULATION_REGIONS.map((region) => (
        <Fragment key={region}>
          <SectionTitle>{t(`learning.makhraj.regions.${region}`)}</SectionTitle>
          <ListCard>
            {points
              .filter((point) => point.region === region)
              .map((point) => (
                <Row key={point.id} style={styles.point}>
                  {point.letters.map((letter) => (
                    <LetterTile key={letter.id} letter={letter} />
                  ))}
                  <Text variant="label" color="textMuted" style={styles.description}>
                    {point.description[language]}
                  </Text>
                </Row>
              ))}
          </ListCard>
        </Fragment>
      ))}
      <ReviewNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { flexWrap: 'wrap', padding: SPACING.md },
  // Beside the tiles where there is room, and otherwise below them.
  description: { flexGrow: 1, flexBasis: 130, paddingHorizontal: SPACING.xs },
});
