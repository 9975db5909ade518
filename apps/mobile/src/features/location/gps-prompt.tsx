import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Banner, StateView, useRunAction } from '../../ui';
import type { GpsState } from './use-gps-request';

/** Explains what the location is used for, below the reason why a request failed. */
export function GpsPrompt({ state }: { state: GpsState }): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices();
  const runAction = useRunAction();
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
    </>
  );
}
