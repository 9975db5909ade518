import Fraction from 'fraction.js';
import { type HeirGroup, type Heirs, heirsSchema, isSpouse, listPresentGroups } from './heirs';
import { type RuleName, selectRule, SHARE_RULES } from './share-rules';

const ZERO = new Fraction(0);
const ONE = new Fraction(1);

export interface Claim {
  group: HeirGroup;
  ruleName: RuleName;
  /** Before awl or radd; zero for a group without one. */
  fixedShare: Fraction;
  /** The whole group's weight in the residue. */
  residueWeight: number;
}

/**
 * - `none`: the fixed shares and the residuaries take exactly the estate.
 * - `awl`: the fixed shares exceed the estate, and all shrink in proportion.
 * - `radd`: no residuary survives, so the remainder returns to the heirs other than a spouse.
 * - `unallocated`: only a spouse survives, and the schools differ on the remainder.
 */
export type Adjustment = 'none' | 'awl' | 'radd' | 'unallocated';

export interface Inheritance {
  /** The total for each group that is present; zero for a blocked group. */
  shares: Partial<Record<HeirGroup, Fraction>>;
  claims: Claim[];
  adjustment: Adjustment;
  unallocatedShare: Fraction;
}

function sumFractions(fractions: Fraction[]): Fraction {
  return fractions.reduce((sum, fraction) => sum.add(fraction), ZERO);
}

function sumFixedShares(claims: Claim[]): Fraction {
  return sumFractions(claims.map((claim) => claim.fixedShare));
}

function createClaim(group: HeirGroup, heirs: Heirs): Claim {
  const ruleName = selectRule(group, heirs);
  const { fixedShare = '0', residueWeight = 0 } = SHARE_RULES[ruleName];
  return {
    group,
    ruleName,
    fixedShare: new Fraction(fixedShare),
    residueWeight: residueWeight * heirs[group],
  };
}

function selectAllocation(claims: Claim[]): [Adjustment, (claim: Claim) => Fraction] {
  const fixedTotal = sumFixedShares(claims);
  const residue = ONE.sub(fixedTotal);
  const totalWeight = claims.reduce((sum, claim) => sum + claim.residueWeight, 0);
  const raddTotal = sumFixedShares(claims.filter((claim) => !isSpouse(claim.group)));

  if (residue.lt(0)) return ['awl', (claim) => claim.fixedShare.div(fixedTotal)];
  if (residue.equals(0)) return ['none', (claim) => claim.fixedShare];
  if (totalWeight > 0)
    return ['none', (claim) => claim.fixedShare.add(residue.mul(claim.residueWeight, totalWeight))];
  if (raddTotal.equals(0)) return ['unallocated', (claim) => claim.fixedShare];
  return [
    'radd',
    ({ group, fixedShare }) =>
      isSpouse(group) ? fixedShare : fixedShare.add(residue.mul(fixedShare).div(raddTotal)),
  ];
}

/** Divides an estate by the Sunni majority's rules. Throws if `heirsSchema` refuses `heirs`. */
export function calculateInheritanceShares(heirs: Heirs): Inheritance {
  const claims = listPresentGroups(heirsSchema.parse(heirs)).map((group) =>
    createClaim(group, heirs),
  );
  const [adjustment, calculateShare] = selectAllocation(claims);
  const shares = Object.fromEntries(claims.map((claim) => [claim.group, calculateShare(claim)]));
  return {
    shares,
    claims,
    adjustment,
    unallocatedShare: ONE.sub(sumFractions(Object.values(shares))),
  };
}
