import type { Dua } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getRecitationArabic } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { ScriptureText, SPACING, Text, Touchable } from '../../../ui';

export function DuaRow({ dua }: { dua: Dua }): ReactNode {
  const { language } = useLocalization();
  return (
    <Touchable
      label={dua.title[language]}
      onPress={() => router.push(`/duas/${dua.id}`)}
      style={{ padding: SPACING.lg }}
    >
      <Text weight="semibold">{dua.title[language]}</Text>
      <ScriptureText size={22} color="primary" numberOfLines={1}>
        {getRecitationArabic(dua.recitation)}
      </ScriptureText>
      <Text variant="label" color="textMuted" numberOfLines={2}>
        {dua.recitation.meaning[language]}
      </Text>
    </Touchable>
  );
}
