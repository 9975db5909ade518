import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationSetting } from '../../domain/location';
import { calculateQibla } from '../../domain/qibla';
import { useLocalization } from '../../i18n';
import { Banner, Card, SPACING, StateView, Text } from '../../ui';
import { CompassDial } from './compass-dial';
import { TurnInstruction } from './turn-instruction';
import { useCompass, useReadingValue } from './use-compass';

/** A location follows the phone only in steps of 5 km, so nearer than this the bearing is unreliable. */
const NEAR_KAABA_KM = 20;
/** Two figures share a line. */
const MAX_FIGURE_FONT_SCALE = 1.4;

export function QiblaContent({ location }: { location: LocationSetting }): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { bearingDegrees, distanceKm } = calculateQibla(location);
  const { isAvailable, source } = useCompass(location, bearingDegrees);
  const isAccuracyLow = useReadingValue(source, (reading) => reading?.isAccuracyLow ?? false);
  const bearing = t('qibla.degrees', { degrees: formatNumber(bearingDegrees, 1) });
  const figures = [
    { value: bearing, label: t('qibla.fromNorth') },
    {
      value: t('qibla.kilometres', { distance: formatNumber(distanceKm, 0) }),
      label: t('qibla.toKaaba'),
    },
  ];

  return (
    <>
      {distanceKm < NEAR_KAABA_KM && <Banner icon={MosqueIcon} message={t('qibla.nearKaaba')} />}
      {isAvailable === false ? (
        <StateView
          icon={CompassIcon}
          title={t('qibla.noCompass.title')}
          message={t('qibla.noCompass.message', { bearing })}
        />
      ) : (
        <View style={styles.compass}>
          <TurnInstruction source={source} />
          <CompassDial source={source} bearingDegrees={bearingDegrees} />
        </View>
      )}
      {isAccuracyLow && <Banner icon={InfinityIcon} message={t('qibla.calibrate')} />}
      <Card style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View key={label} accessible style={styles.figure}>
            <Text
              variant="heading"
              align="center"
              isTabular
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
            >
              {value}
            </Text>
            <Text
              variant="label"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  figures: { flexDirection: 'row' },
  figure: { flex: 1 },
});
