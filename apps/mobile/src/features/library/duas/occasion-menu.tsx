import {
  ADHKAR_OCCASIONS,
  type Dua,
  DUA_OCCASIONS,
  type DuaOccasion,
} from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isAdhkarOccasion } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, SectionTitle, SPACING } from '../../../ui';
import { AdhkarTile } from './adhkar-tile';
import { OCCASION_ICONS } from './occasion-icons';

export function OccasionMenu({ duas }: { duas: readonly Dua[] }): ReactNode {
  const { t } = useLocalization();
  const selectDuas = (occasion: DuaOccasion): Dua[] =>
    duas.filter((dua) => dua.occasions.includes(occasion));
  const occasions = DUA_OCCASIONS.filter(
    (occasion) => !isAdhkarOccasion(occasion) && selectDuas(occasion).length > 0,
  );
  return (
    <>
      <View style={{ flexDirection: 'row', gap: SPACING.md }}>
        {ADHKAR_OCCASIONS.map((occasion) => (
          <AdhkarTile key={occasion} occasion={occasion} duas={selectDuas(occasion)} />
        ))}
      </View>
      <SectionTitle>{t('library.duas.byOccasion')}</SectionTitle>
      <ListCard>
        {occasions.map((occasion) => (
          <ListRow
            key={occasion}
            icon={OCCASION_ICONS[occasion]}
            title={t(`library.duas.occasions.${occasion}`)}
            subtitle={t('library.duas.count', { count: selectDuas(occasion).length })}
            onPress={() => router.push(`/duas/occasions/${occasion}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
