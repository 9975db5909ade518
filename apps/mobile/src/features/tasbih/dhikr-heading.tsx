import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DHIKR_PRESETS, isPresetId } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { ScriptureText, SPACING, Text } from '../../ui';
import { useDhikrName } from './use-dhikr-name';

export function DhikrHeading({
  dhikrId,
  isCompact,
}: {
  dhikrId: string;
  isCompact: boolean;
}): ReactNode {
  const { t } = useLocalization();
  const getDhikrName = useDhikrName();
  if (!isPresetId(dhikrId)) {
    return (
      <Text
        variant="heading"
        color="accent"
        align="center"
        numberOfLines={4}
        maxFontSizeMultiplier={1.3}
        style={{ paddingVertical: SPACING.lg }}
      >
        {getDhikrName(dhikrId)}
      </Text>
    );
  }
  return (
    <View>
      <ScriptureText
        size={isCompact ? 26 : 36}
        color="accent"
        align="center"
        allowFontScaling={false}
      >
        {DHIKR_PRESETS[dhikrId].arabic}
      </ScriptureText>
      <Text
        variant={isCompact ? 'label' : 'body'}
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {t(`tasbih.meanings.${dhikrId}`)}
      </Text>
    </View>
  );
}
