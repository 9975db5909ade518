import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Coordinates, LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';

interface SearchPosition {
  position: Coordinates;
  /** False while `position` is the stored location, which can be kilometres from the user. */
  isCurrent: boolean;
  isLocating: boolean;
  /** Asks for the permission if needed, then for a new fix. */
  locateUser(): void;
}

/** Starts from the stored location. If that came from the phone, a new fix replaces it. */
export function useSearchPosition(location: LocationSetting): SearchPosition {
  const { t } = useLocalization();
  const { locator, toaster } = useServices();
  const [currentPosition, setCurrentPosition] = useState<Coordinates | null>(null);
  const { mutate: requestFix, isPending } = useMutation({
    async mutationFn(options: { isInteractive: boolean }) {
      const { isInteractive } = options;
      const permission = await (isInteractive
        ? locator.requestPermission()
        : locator.getPermission());
      if (permission === 'granted') setCurrentPosition(await locator.getPosition(options));
      else if (isInteractive) toaster.showError(t('mosque.permissionDenied'));
    },
    // After an automatic attempt, the screen's note on the stored location is enough.
    onError(_, { isInteractive }) {
      if (isInteractive) toaster.showError(t('mosque.positionFailed'));
    },
  });

  useEffect(() => {
    if (location.source === 'gps') requestFix({ isInteractive: false });
  }, [location.source, requestFix]);

  const { lat, lon } = currentPosition ?? location;
  return {
    position: { lat, lon },
    isCurrent: currentPosition !== null,
    isLocating: isPending,
    locateUser: () => requestFix({ isInteractive: true }),
  };
}
