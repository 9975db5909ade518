export { calculateInheritanceShares } from './calculate-shares';
export {
  distributeEstate,
  type Distribution,
  type FaraidhCase,
  faraidhCaseSchema,
  type GroupPortion,
  hasSurvivors,
} from './distribute-estate';
export {
  HEIR_GROUPS,
  type HeirGroup,
  type Heirs,
  isSpouse,
  MAX_HEIR_COUNTS,
  NO_HEIRS,
} from './heirs';
export { OTHER_RELATIVES, type OtherRelative } from './other-relatives';
export { type RuleSource, SHARE_RULES } from './share-rules';
