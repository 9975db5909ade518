import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { FlowerTulipIcon } from 'phosphor-react-native/src/icons/FlowerTulip';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { QuotesIcon } from 'phosphor-react-native/src/icons/Quotes';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { SealQuestionIcon } from 'phosphor-react-native/src/icons/SealQuestion';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StarAndCrescentIcon } from 'phosphor-react-native/src/icons/StarAndCrescent';
import { TreeStructureIcon } from 'phosphor-react-native/src/icons/TreeStructure';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';

export const TOOL_SECTIONS = [
  {
    name: 'daily',
    tone: 'primary',
    tools: [
      { name: 'tasbih', route: '/tasbih', icon: CirclesThreeIcon },
      { name: 'qibla', route: '/qibla', icon: CompassIcon },
      { name: 'mosques', route: '/mosques', icon: MosqueIcon },
      { name: 'prayerLog', route: '/prayer-log', icon: CheckCircleIcon },
      { name: 'ramadan', route: '/ramadan', icon: MoonStarsIcon },
      { name: 'calendar', route: '/calendar', icon: CalendarDotsIcon },
      { name: 'reminders', route: '/reminders', icon: AlarmIcon },
      { name: 'wellbeing', route: '/wellbeing', icon: ShieldCheckIcon },
    ],
  },
  {
    name: 'learning',
    tone: 'accent',
    tools: [
      { name: 'hadith', route: '/hadith', icon: ScrollIcon },
      { name: 'duas', route: '/duas', icon: SparkleIcon },
      { name: 'names', route: '/names', icon: StarAndCrescentIcon },
      { name: 'kalimas', route: '/kalimas', icon: QuotesIcon },
      { name: 'namaz', route: '/namaz', icon: ListNumbersIcon },
      { name: 'makhraj', route: '/makhraj', icon: WaveformIcon },
      { name: 'masala', route: '/masala', icon: SealQuestionIcon },
      { name: 'courses', route: '/courses', icon: GraduationCapIcon },
    ],
  },
  {
    name: 'wealth',
    tone: 'primary',
    tools: [
      { name: 'zakat', route: '/zakat', icon: HandCoinsIcon },
      { name: 'fitra', route: '/zakat/fitra', icon: BowlFoodIcon },
      { name: 'faraidh', route: '/faraidh', icon: TreeStructureIcon },
      { name: 'janazah', route: '/janazah', icon: FlowerTulipIcon },
    ],
  },
] as const;

export type Tool = (typeof TOOL_SECTIONS)[number]['tools'][number];
