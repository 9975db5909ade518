import type { DuaOccasion } from '@islamic-all-one/content';
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { BedIcon } from 'phosphor-react-native/src/icons/Bed';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FirstAidKitIcon } from 'phosphor-react-native/src/icons/FirstAidKit';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { IconSource } from '../../../ui';

export const OCCASION_ICONS: Record<DuaOccasion, IconSource> = {
  morning: SunHorizonIcon,
  evening: MoonIcon,
  sleep: BedIcon,
  prayer: MosqueIcon,
  fasting: MoonStarsIcon,
  food: ForkKnifeIcon,
  'daily-life': HouseIcon,
  travel: AirplaneTiltIcon,
  hardship: CloudRainIcon,
  illness: FirstAidKitIcon,
  family: UsersThreeIcon,
  forgiveness: DropIcon,
  guidance: SignpostIcon,
};
