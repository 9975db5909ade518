import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { Prayer } from '../../domain/prayer';
import type { IconSource } from '../../ui';

export const PRAYER_ICONS: Record<Prayer, IconSource> = {
  fajr: CloudSunIcon,
  dhuhr: SunIcon,
  asr: SunDimIcon,
  maghrib: SunHorizonIcon,
  isha: MoonStarsIcon,
};
