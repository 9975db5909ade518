import type { Hadith } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Card, ScriptureText, SPACING, Text, Touchable } from '../../../ui';
import { CardBar } from '../card-bar';
import { FavouriteButton } from '../favourite-button';
import { formatSource } from '../format-source';

const MAX_LINE_COUNT = 4;

export function HadithCard({ hadith }: { hadith: Hadith }): ReactNode {
  const localization = useLocalization();
  const { language, joinDetails } = localization;
  const arabic = hadith.title?.ar ?? hadith.arabic;
  const translation = language === 'ar' ? null : (hadith.title ?? hadith.meaning)[language];
  const source = formatSource(hadith, localization);
  return (
    <Card>
      <Touchable
        label={translation ?? arabic}
        onPress={() => router.push(`/hadith/${hadith.id}`)}
        style={{ gap: SPACING.xs }}
      >
        <ScriptureText size={24} numberOfLines={MAX_LINE_COUNT}>
          {arabic}
        </ScriptureText>
        {translation !== null && <Text numberOfLines={MAX_LINE_COUNT}>{translation}</Text>}
      </Touchable>
      <CardBar actions={<FavouriteButton kind="hadith" id={hadith.id} />}>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {hadith.grade ? joinDetails(hadith.grade[language], source) : source}
        </Text>
      </CardBar>
    </Card>
  );
}
