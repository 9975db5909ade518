import type { HeirGroup } from '../../domain/faraidh';
import type { Theme } from '../../ui';

/** Light and dark. Sons and brothers never inherit together, and neither do the two spouses. */
const GROUP_COLORS: Record<HeirGroup, [string, string]> = {
  husband: ['#C9962B', '#EBC373'],
  wives: ['#C9962B', '#EBC373'],
  father: ['#3B4A82', '#93A3E0'],
  mother: ['#A85580', '#DE9BBD'],
  sons: ['#0B6B55', '#2F9578'],
  daughters: ['#5FB89F', '#8FE3C8'],
  fullBrothers: ['#0B6B55', '#2F9578'],
  fullSisters: ['#D0733C', '#EDA173'],
};

/** Without a `group`, returns the colour of the unallocated remainder. */
export function getShareColor(group: HeirGroup | undefined, { isDark, colors }: Theme): string {
  return group ? GROUP_COLORS[group][isDark ? 1 : 0] : colors.textMuted;
}
