import type { ReactNode } from 'react';
import { loadKalimas } from '../../domain/library';
import { useLocalization } from '../../i18n';
import { Banner, Card, Divider, Row, Screen, SPACING, Star, Text } from '../../ui';
import { CardBar } from './card-bar';
import { formatRecitationText } from './format-share-text';
import { RecitationView } from './recitation-view';
import { TextActions } from './text-actions';

export function KalimasScreen(): ReactNode {
  const localization = useLocalization();
  const { t, language, formatDigits } = localization;
  return (
    <Screen title={t('library.kalimas.title')}>
      {loadKalimas().map((kalima, index) => (
        <Card key={kalima.id}>
          <Row gap={SPACING.md}>
            <Star size={42} stroke="accent" fill="accentSubtle">
              <Text variant="label" weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
                {formatDigits(index + 1)}
              </Text>
            </Star>
            <Text role="heading" variant="heading" style={{ flex: 1 }}>
              {kalima.title[language]}
            </Text>
          </Row>
          <RecitationView recitation={kalima.recitation} />
          <Divider />
          <CardBar actions={<TextActions text={formatRecitationText(kalima, localization)} />} />
        </Card>
      ))}
      <Banner message={t('library.kalimas.introduction')} />
    </Screen>
  );
}
