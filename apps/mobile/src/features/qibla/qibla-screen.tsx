import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLocationLabel } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { Badge, MIN_TOUCH_SIZE, Screen, SPACING, Touchable } from '../../ui';
import { WithLocation } from '../location';
import { QiblaContent } from './qibla-content';

export function QiblaScreen(): ReactNode {
  const { t, language } = useLocalization();
  return (
    <WithLocation title={t('qibla.title')}>
      {(location) => (
        <Screen
          title={t('qibla.title')}
          actions={
            <Touchable
              label={`${t('location.title')}: ${getLocationLabel(location, language)}`}
              onPress={() => router.push('/settings/location')}
              style={styles.location}
            >
              <Badge icon={MapPinIcon} label={getLocationLabel(location, language)} />
            </Touchable>
          }
        >
          <QiblaContent location={location} />
        </Screen>
      )}
    </WithLocation>
  );
}

const styles = StyleSheet.create({
  location: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '50%',
    justifyContent: 'center',
    marginEnd: SPACING.md,
  },
});
