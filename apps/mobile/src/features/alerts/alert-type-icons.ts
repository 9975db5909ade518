import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { AlertType } from '../../domain/prayer';
import type { IconSource } from '../../ui';

export const ALERT_TYPE_ICONS: Record<AlertType, IconSource> = {
  off: BellSlashIcon,
  silent: BellIcon,
  azan: SpeakerHighIcon,
};
