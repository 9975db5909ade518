import Big from 'big.js';
import Fraction from 'fraction.js';
import { z } from 'zod';
import { decimalSchema, roundMoney } from '../money';
import { type Adjustment, calculateInheritanceShares, type Claim } from './calculate-shares';
import { heirsSchema, listPresentGroups } from './heirs';
import {
  getRelativeStatus,
  OTHER_RELATIVES,
  type OtherRelative,
  type RelativeStatus,
} from './other-relatives';

export const faraidhCaseSchema = z.object({
  estate: decimalSchema,
  heirs: heirsSchema,
  otherRelatives: z.array(z.enum(OTHER_RELATIVES)),
});
export type FaraidhCase = z.infer<typeof faraidhCaseSchema>;

export interface GroupPortion extends Claim {
  personCount: number;
  groupShare: Fraction;
  personShare: Fraction;
  personAmount: Big;
  groupAmount: Big;
}

export interface Distribution {
  estate: Big;
  portions: GroupPortion[];
  adjustment: Adjustment;
  unallocatedShare: Fraction;
  unallocatedAmount: Big;
  /** The estate minus all the rounded amounts. */
  roundingDifference: Big;
  otherRelatives: (RelativeStatus & { relative: OtherRelative })[];
}

export function hasSurvivors({ heirs, otherRelatives }: FaraidhCase): boolean {
  return listPresentGroups(heirs).length + otherRelatives.length > 0;
}

function calculateAmount(estate: Big, share: Fraction): Big {
  return roundMoney(estate.times(share.n.toString()).div(share.d.toString()));
}

/** Rounds each person's amount, so that equal heirs get equal amounts. */
export function distributeEstate(faraidhCase: FaraidhCase): Distribution {
  const { heirs, otherRelatives } = faraidhCase;
  const estate = roundMoney(new Big(faraidhCase.estate));
  const inheritance = calculateInheritanceShares(heirs);
  const { shares, claims, adjustment, unallocatedShare } = inheritance;

  const portions = claims.map((claim): GroupPortion => {
    const personCount = heirs[claim.group];
    const groupShare = shares[claim.group] ?? new Fraction(0);
    const personShare = groupShare.div(personCount);
    const personAmount = calculateAmount(estate, personShare);
    return {
      ...claim,
      personCount,
      groupShare,
      personShare,
      personAmount,
      groupAmount: personAmount.times(personCount),
    };
  });
  const unallocatedAmount = calculateAmount(estate, unallocatedShare);
  const roundedTotal = portions.reduce(
    (sum, { groupAmount }) => sum.plus(groupAmount),
    unallocatedAmount,
  );

  return {
    estate,
    portions,
    adjustment,
    unallocatedShare,
    unallocatedAmount,
    roundingDifference: estate.minus(roundedTotal),
    otherRelatives: otherRelatives.map((relative) => ({
      relative,
      ...getRelativeStatus(relative, heirs, inheritance),
    })),
  };
}
