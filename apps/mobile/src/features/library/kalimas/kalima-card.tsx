import type { Kalima } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Card, Divider, NumberStar, Row, SPACING, Text } from '../../../ui';
import { CardBar } from '../card-bar';
import { formatRecitationText } from '../format-share-text';
import { RecitationView } from '../recitation-view';
import { TextActions } from '../text-actions';

export function KalimaCard({ kalima, number }: { kalima: Kalima; number: number }): ReactNode {
  const localization = useLocalization();
  return (
    <Card>
      <Row gap={SPACING.md}>
        <NumberStar number={number} />
        <Text role="heading" variant="heading" style={{ flex: 1 }}>
          {kalima.title[localization.language]}
        </Text>
      </Row>
      <RecitationView recitation={kalima.recitation} />
      <Divider />
      <CardBar actions={<TextActions text={formatRecitationText(kalima, localization)} />} />
    </Card>
  );
}
