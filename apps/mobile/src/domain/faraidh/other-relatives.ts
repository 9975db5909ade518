import type { Inheritance } from './calculate-shares';
import { countSiblings, hasChildren, type HeirGroup, type Heirs } from './heirs';

/** Relatives whose shares the calculator does not calculate. */
export const OTHER_RELATIVES = [
  'grandfather',
  'grandmother',
  'grandchildren',
  'halfSiblings',
  'nephews',
  'uncles',
] as const;
export type OtherRelative = (typeof OTHER_RELATIVES)[number];

export type RelativeStatus =
  { kind: 'affectsShares' } | { kind: 'blocked'; blockedBy: HeirGroup[] } | { kind: 'noResidue' };

const AFFECTS_SHARES: RelativeStatus = { kind: 'affectsShares' };

function getResiduaryStatus({ claims, adjustment }: Inheritance): RelativeStatus {
  const nearestResiduary = ['sons', 'father', 'fullBrothers', 'fullSisters']
    .map((group) => claims.find((claim) => claim.group === group))
    .find((claim) => claim !== undefined && claim.residueWeight > 0);
  if (nearestResiduary) return { kind: 'blocked', blockedBy: [nearestResiduary.group] };
  return adjustment === 'radd' || adjustment === 'unallocated'
    ? AFFECTS_SHARES
    : { kind: 'noResidue' };
}

function getHalfSiblingStatus(heirs: Heirs, inheritance: Inheritance): RelativeStatus {
  if (!hasChildren(heirs)) {
    // Even when the father blocks them, they count towards the two siblings who reduce the mother.
    const couldReduceMother = heirs.mother > 0 && countSiblings(heirs) < 2;
    if (heirs.father === 0 || couldReduceMother) return AFFECTS_SHARES;
  }
  const status = getResiduaryStatus(inheritance);
  if (status.kind !== 'blocked' || heirs.sons > 0 || heirs.father > 0) return status;
  // A full sibling blocks only the paternal half-siblings; the daughters block the maternal ones.
  return { kind: 'blocked', blockedBy: ['daughters', ...status.blockedBy] };
}

/** Returns whether a surviving `relative` could change `inheritance`, in any Sunni school. */
export function getRelativeStatus(
  relative: OtherRelative,
  heirs: Heirs,
  inheritance: Inheritance,
): RelativeStatus {
  switch (relative) {
    case 'grandfather':
      return heirs.father > 0 ? { kind: 'blocked', blockedBy: ['father'] } : AFFECTS_SHARES;
    case 'grandmother':
      return heirs.mother > 0 ? { kind: 'blocked', blockedBy: ['mother'] } : AFFECTS_SHARES;
    case 'grandchildren':
      // The law of some countries provides for an orphaned grandchild whom a son would block.
      return AFFECTS_SHARES;
    case 'halfSiblings':
      return getHalfSiblingStatus(heirs, inheritance);
    case 'nephews':
    case 'uncles':
      return getResiduaryStatus(inheritance);
  }
}
