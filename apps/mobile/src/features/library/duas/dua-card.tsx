import type { Dua } from '@islamic-all-one/content';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Badge, Banner, Card, Divider, Row, Text } from '../../../ui';
import { CardBar } from '../card-bar';
import { FavouriteButton } from '../favourite-button';
import { formatRecitationText } from '../format-share-text';
import { RecitationView } from '../recitation-view';
import { TextActions } from '../text-actions';

/** `children` go last in the card. */
export function DuaCard({ dua, children }: { dua: Dua; children?: ReactNode }): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {dua.title[language]}
      </Text>
      <RecitationView recitation={dua.recitation} />
      {dua.note && <Banner message={dua.note[language]} />}
      <Divider />
      <CardBar
        actions={
          <>
            <FavouriteButton kind="dua" id={dua.id} />
            <TextActions text={formatRecitationText(dua, localization)} />
          </>
        }
      >
        {dua.repeatCount > 1 && (
          <Row>
            <Badge
              tone="accent"
              icon={RepeatIcon}
              label={t('library.duas.repeat', { count: dua.repeatCount })}
            />
          </Row>
        )}
      </CardBar>
      {children}
    </Card>
  );
}
