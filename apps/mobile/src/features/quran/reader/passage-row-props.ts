import type { Passage } from '../../../domain/quran';
import type { Colors } from '../../../ui';

export interface PassageRowProps {
  passage: Passage;
  textSize: number;
  recitedAyah: number | null;
  /** The ayah that was opened or is selected. */
  markedAyah: number | null;
  onSelectAyah(ayah: number): void;
}

export function getHighlightColor(
  ayah: number,
  { recitedAyah, markedAyah }: Pick<PassageRowProps, 'recitedAyah' | 'markedAyah'>,
  colors: Colors,
): string | undefined {
  if (ayah === recitedAyah) return colors.primarySubtle;
  return ayah === markedAyah ? colors.accentSubtle : undefined;
}
