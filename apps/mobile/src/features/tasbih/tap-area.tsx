import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTasbihProgress } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { SPACING, Text } from '../../ui';
import { BeadRing } from './bead-ring';
import { DhikrHeading } from './dhikr-heading';
import { useTasbihSession } from './use-tasbih-session';

/** Below this window height the texts shrink, to leave room for the ring. */
const COMPACT_HEIGHT = 700;
const MAX_RING_SIZE = 360;
/** Longer counts need smaller digits to stay inside the ring. */
const MAX_LARGE_COUNT = 999;
const MAX_DISPLAY_COUNT = 9999;

/** Not a `Touchable`: dimming the whole screen ten times a second would flicker. */
export function TapArea(): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { haptics } = useServices();
  const { session, changeCount } = useTasbihSession();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const { dhikrId, count, target, round, isTargetReached } = getTasbihProgress(session);
  const targetText =
    target === null
      ? t('tasbih.noTarget')
      : t('tasbih.progress', { target: formatNumber(target), round });

  function countTap(): void {
    if (getTasbihProgress(changeCount(1)).isTargetReached) haptics.playSuccess();
    else haptics.playTap();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t('tasbih.count')}: ${formatNumber(count)}, ${targetText}`}
      onPress={countTap}
      style={styles.area}
    >
      {({ pressed }) => (
        <>
          <DhikrHeading dhikrId={dhikrId} isCompact={isCompact} />
          <View style={styles.ring}>
            <BeadRing count={count} target={target} isPressed={pressed} />
            <Text
              variant={count > MAX_DISPLAY_COUNT ? 'title' : 'display'}
              align="center"
              isTabular
              style={!isCompact && count <= MAX_LARGE_COUNT && styles.largeCount}
            >
              {formatNumber(count)}
            </Text>
            <Text
              variant={isCompact ? 'caption' : 'label'}
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {targetText}
            </Text>
          </View>
          <Text
            variant="label"
            color={isTargetReached ? 'primary' : 'textMuted'}
            align="center"
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
          >
            {t(isTargetReached ? 'tasbih.targetReached' : 'tasbih.tapHint')}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  largeCount: { fontSize: 80, lineHeight: 100 },
  ring: { flex: 1, maxHeight: MAX_RING_SIZE, justifyContent: 'center' },
});
