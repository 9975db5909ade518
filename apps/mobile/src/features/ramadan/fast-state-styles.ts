import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { FastState } from '../../domain/ramadan';
import type { IconSource, Tone } from '../../ui';

export const FAST_STATE_STYLES: Record<FastState, { icon: IconSource; tone: Tone }> = {
  fasted: { icon: CheckIcon, tone: 'primary' },
  missed: { icon: XIcon, tone: 'danger' },
  excused: { icon: MinusIcon, tone: 'accent' },
};
