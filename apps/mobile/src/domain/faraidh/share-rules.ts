import { countSiblings, hasChildren, type HeirGroup, type Heirs } from './heirs';

export type RuleSource =
  'quran4v11' | 'quran4v12' | 'quran4v176' | 'bukhari6732' | 'bukhari6736' | 'companions';

export interface ShareRule {
  source: RuleSource;
  /** The group's fixed fraction of the estate. */
  fixedShare?: string;
  /** Each person's weight in what the fixed shares leave. */
  residueWeight?: number;
}

/** A rule with neither `fixedShare` nor `residueWeight` blocks the group. */
const RULES = {
  husbandHalf: { source: 'quran4v12', fixedShare: '1/2' },
  husbandQuarter: { source: 'quran4v12', fixedShare: '1/4' },
  wivesQuarter: { source: 'quran4v12', fixedShare: '1/4' },
  wivesEighth: { source: 'quran4v12', fixedShare: '1/8' },
  fatherSixth: { source: 'quran4v11', fixedShare: '1/6' },
  fatherSixthAndResidue: { source: 'bukhari6732', fixedShare: '1/6', residueWeight: 1 },
  fatherResidue: { source: 'quran4v11', residueWeight: 1 },
  motherThird: { source: 'quran4v11', fixedShare: '1/3' },
  motherSixthWithChildren: { source: 'quran4v11', fixedShare: '1/6' },
  motherSixthWithSiblings: { source: 'quran4v11', fixedShare: '1/6' },
  motherSixthWithBlockedSiblings: { source: 'quran4v11', fixedShare: '1/6' },
  // The two Umariyyah cases: a third of the 1/2 that a husband leaves, or of a wife's 3/4.
  motherThirdAfterHusband: { source: 'companions', fixedShare: '1/6' },
  motherThirdAfterWives: { source: 'companions', fixedShare: '1/4' },
  sonsResidue: { source: 'bukhari6732', residueWeight: 1 },
  sonsWithDaughters: { source: 'quran4v11', residueWeight: 2 },
  daughterHalf: { source: 'quran4v11', fixedShare: '1/2' },
  daughtersTwoThirds: { source: 'quran4v11', fixedShare: '2/3' },
  daughtersWithSons: { source: 'quran4v11', residueWeight: 1 },
  brothersResidue: { source: 'bukhari6732', residueWeight: 1 },
  brothersWithSisters: { source: 'quran4v176', residueWeight: 2 },
  sisterHalf: { source: 'quran4v176', fixedShare: '1/2' },
  sistersTwoThirds: { source: 'quran4v176', fixedShare: '2/3' },
  sistersWithBrothers: { source: 'quran4v176', residueWeight: 1 },
  sistersWithDaughters: { source: 'bukhari6736', residueWeight: 1 },
  blockedBySon: { source: 'quran4v176' },
  blockedByFather: { source: 'quran4v176' },
} satisfies Record<string, ShareRule>;

export type RuleName = keyof typeof RULES;
export const SHARE_RULES: Record<RuleName, ShareRule> = RULES;

function selectFatherRule(heirs: Heirs): RuleName {
  if (heirs.sons > 0) return 'fatherSixth';
  return heirs.daughters > 0 ? 'fatherSixthAndResidue' : 'fatherResidue';
}

function selectMotherRule(heirs: Heirs): RuleName {
  if (hasChildren(heirs)) return 'motherSixthWithChildren';
  if (countSiblings(heirs) >= 2)
    return heirs.father > 0 ? 'motherSixthWithBlockedSiblings' : 'motherSixthWithSiblings';
  if (heirs.father > 0 && heirs.husband > 0) return 'motherThirdAfterHusband';
  if (heirs.father > 0 && heirs.wives > 0) return 'motherThirdAfterWives';
  return 'motherThird';
}

function selectDaughtersRule(heirs: Heirs): RuleName {
  if (heirs.sons > 0) return 'daughtersWithSons';
  return heirs.daughters === 1 ? 'daughterHalf' : 'daughtersTwoThirds';
}

function selectSiblingRule(group: 'fullBrothers' | 'fullSisters', heirs: Heirs): RuleName {
  if (heirs.sons > 0) return 'blockedBySon';
  if (heirs.father > 0) return 'blockedByFather';
  if (group === 'fullBrothers')
    return heirs.fullSisters > 0 ? 'brothersWithSisters' : 'brothersResidue';
  if (heirs.fullBrothers > 0) return 'sistersWithBrothers';
  if (heirs.daughters > 0) return 'sistersWithDaughters';
  return heirs.fullSisters === 1 ? 'sisterHalf' : 'sistersTwoThirds';
}

/** Returns the rule for `group`, which must be present in `heirs`. */
export function selectRule(group: HeirGroup, heirs: Heirs): RuleName {
  switch (group) {
    case 'husband':
      return hasChildren(heirs) ? 'husbandQuarter' : 'husbandHalf';
    case 'wives':
      return hasChildren(heirs) ? 'wivesEighth' : 'wivesQuarter';
    case 'father':
      return selectFatherRule(heirs);
    case 'mother':
      return selectMotherRule(heirs);
    case 'sons':
      return heirs.daughters > 0 ? 'sonsWithDaughters' : 'sonsResidue';
    case 'daughters':
      return selectDaughtersRule(heirs);
    case 'fullBrothers':
    case 'fullSisters':
      return selectSiblingRule(group, heirs);
  }
}
