import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { createMapsUrl, type NearbyMosque } from '../../domain/mosque';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Button, ListCard, ListRow, Sheet, useRunAction } from '../../ui';
import { describeMosque } from './describe-mosque';

interface MosqueSheetProps {
  mosque: NearbyMosque;
  onClose(): void;
}

export function MosqueSheet({ mosque, onClose }: MosqueSheetProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { device } = useServices();
  const runAction = useRunAction();
  const { name, distance } = describeMosque(mosque, localization);
  return (
    <Sheet title={name} isOpen onClose={onClose}>
      <ListCard>
        <ListRow icon={MapPinIcon} title={distance} subtitle={t('mosque.straightLine')} />
      </ListCard>
      <Button
        icon={NavigationArrowIcon}
        label={t('mosque.openInMaps')}
        onPress={() =>
          runAction(() => device.openUrl(createMapsUrl(device.platform, mosque, name)))
        }
      />
    </Sheet>
  );
}
