import { z } from 'zod';

export const HEIR_GROUPS = [
  'husband',
  'wives',
  'father',
  'mother',
  'sons',
  'daughters',
  'fullBrothers',
  'fullSisters',
] as const;
export type HeirGroup = (typeof HEIR_GROUPS)[number];

/** The number of surviving people in each group. */
export type Heirs = Record<HeirGroup, number>;

export const NO_HEIRS: Heirs = {
  husband: 0,
  wives: 0,
  father: 0,
  mother: 0,
  sons: 0,
  daughters: 0,
  fullBrothers: 0,
  fullSisters: 0,
};

export const MAX_HEIR_COUNTS: Heirs = {
  husband: 1,
  wives: 4,
  father: 1,
  mother: 1,
  sons: 50,
  daughters: 50,
  fullBrothers: 50,
  fullSisters: 50,
};

export const heirsSchema = z
  .record(z.enum(HEIR_GROUPS), z.int().min(0))
  .refine(
    (heirs) => HEIR_GROUPS.every((group) => heirs[group] <= MAX_HEIR_COUNTS[group]),
    'a count in heirs exceeds MAX_HEIR_COUNTS',
  )
  .refine(
    (heirs) => heirs.husband === 0 || heirs.wives === 0,
    'heirs cannot have both husband and wives',
  );

export function listPresentGroups(heirs: Heirs): HeirGroup[] {
  return HEIR_GROUPS.filter((group) => heirs[group] > 0);
}

export function hasChildren(heirs: Heirs): boolean {
  return heirs.sons + heirs.daughters > 0;
}

export function countSiblings(heirs: Heirs): number {
  return heirs.fullBrothers + heirs.fullSisters;
}

export function isSpouse(group: HeirGroup): boolean {
  return group === 'husband' || group === 'wives';
}
