import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { createPositionLocation } from '../../domain/city';
import type { LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Banner, Button, StateView, useRunAction } from '../../ui';

type GpsState = 'idle' | 'locating' | 'denied' | 'blocked' | 'unavailable';

export function GpsPrompt({
  onLocated,
}: {
  onLocated(location: LocationSetting): void;
}): ReactNode {
  const { t } = useLocalization();
  const { locator, device, errorReporter } = useServices();
  const runAction = useRunAction();
  const [state, setState] = useState<GpsState>('idle');

  // A fix can arrive after the user has given up on it and chosen a city.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function requestLocation(): Promise<void> {
    setState('locating');
    try {
      const permission = await locator.requestPermission();
      if (permission !== 'granted') return setState(permission);
      const position = await locator.getPosition({ isInteractive: true });
      setState('idle');
      if (isMountedRef.current)
        onLocated(createPositionLocation(position, device.getTimeZone(), 'gps'));
    } catch (error) {
      errorReporter.reportError(error);
      setState('unavailable');
    }
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => runAction(() => device.openAppSettings()),
  };
  return (
    <>
      {state !== 'idle' && state !== 'locating' && (
        <Banner
          message={t(`location.gps.${state}`)}
          actions={state === 'blocked' ? [settingsAction] : []}
        />
      )}
      <StateView
        icon={MapPinIcon}
        title={t('location.gps.title')}
        message={t('location.gps.reason')}
      />
      <Button
        icon={NavigationArrowIcon}
        label={t(state === 'locating' ? 'location.gps.locating' : 'location.gps.action')}
        isLoading={state === 'locating'}
        onPress={() => void requestLocation()}
      />
    </>
  );
}
