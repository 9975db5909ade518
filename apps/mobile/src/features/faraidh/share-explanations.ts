import type Big from 'big.js';
import type Fraction from 'fraction.js';
import {
  type Distribution,
  type GroupPortion,
  type HeirGroup,
  isSpouse,
  type RuleSource,
  SHARE_RULES,
} from '../../domain/faraidh';
import type { Localization } from '../../i18n';

export interface Reason {
  text: string;
  source?: RuleSource;
}

/** One row of the result, on the screen and in the shared text. */
export interface ShareExplanation {
  key: string;
  /** Absent for the remainder and for the other relatives. */
  group?: HeirGroup;
  title: string;
  /** Absent for those who receive nothing. */
  share?: { ratio: number; fraction: string; amount: string; perPerson?: string };
  reasons: Reason[];
}

type Formatters = Localization & { formatMoney(amount: Big): string };

function formatFraction(fraction: Fraction, { formatDigits }: Formatters): string {
  return formatDigits(fraction.toFraction());
}

function listReasons(
  portion: GroupPortion,
  { adjustment }: Distribution,
  formatters: Formatters,
): Reason[] {
  const { t } = formatters;
  const { group, ruleName, fixedShare, groupShare, residueWeight } = portion;
  if (residueWeight > 0 && groupShare.equals(0))
    return [{ text: t('faraidh.noResidue'), source: 'bukhari6732' }];

  const ruleReason = { text: t(`faraidh.rules.${ruleName}`), source: SHARE_RULES[ruleName].source };
  const isAdjusted =
    fixedShare.gt(0) && (adjustment === 'awl' || (adjustment === 'radd' && !isSpouse(group)));
  if (!isAdjusted) return [ruleReason];

  const fractions = {
    from: formatFraction(fixedShare, formatters),
    to: formatFraction(groupShare, formatters),
  };
  return [
    ruleReason,
    { text: t(`faraidh.adjustments.${adjustment}`, fractions), source: 'companions' },
  ];
}

function explainPortion(
  portion: GroupPortion,
  distribution: Distribution,
  formatters: Formatters,
): ShareExplanation {
  const { t, formatMoney, formatDigits } = formatters;
  const { group, personCount, groupShare, groupAmount, personShare, personAmount } = portion;
  const isShared = personCount > 1;
  const share = {
    ratio: groupShare.valueOf(),
    fraction: formatFraction(groupShare, formatters),
    amount: formatMoney(groupAmount),
    perPerson: isShared
      ? t('faraidh.perPerson', {
          fraction: formatFraction(personShare, formatters),
          amount: formatMoney(personAmount),
        })
      : undefined,
  };
  return {
    key: group,
    group,
    title: isShared
      ? `${t(`faraidh.groups.${group}`)} (${formatDigits(personCount)})`
      : t(`faraidh.persons.${group}`),
    share: groupShare.gt(0) ? share : undefined,
    reasons: listReasons(portion, distribution, formatters),
  };
}

function explainRemainder(
  { unallocatedShare, unallocatedAmount }: Distribution,
  formatters: Formatters,
): ShareExplanation {
  const { t, formatMoney } = formatters;
  return {
    key: 'remainder',
    title: t('faraidh.remainder.title'),
    share: {
      ratio: unallocatedShare.valueOf(),
      fraction: formatFraction(unallocatedShare, formatters),
      amount: formatMoney(unallocatedAmount),
    },
    reasons: [{ text: t('faraidh.remainder.reason') }],
  };
}

function explainOtherRelative(
  status: Distribution['otherRelatives'][number],
  { t }: Formatters,
): ShareExplanation {
  const blockers = status.kind === 'blocked' ? status.blockedBy : [];
  const names = blockers
    .map((group) => t(`faraidh.persons.${group}`))
    .join(t('faraidh.listSeparator'));
  return {
    key: status.relative,
    title: t(`faraidh.relatives.${status.relative}`),
    reasons: [{ text: names ? t('faraidh.blockedBy', { names }) : t('faraidh.noResidue') }],
  };
}

/** `distribution` must have no other relative who affects the shares. */
export function explainShares(
  distribution: Distribution,
  formatters: Formatters,
): ShareExplanation[] {
  return [
    ...distribution.portions.map((portion) => explainPortion(portion, distribution, formatters)),
    ...(distribution.adjustment === 'unallocated'
      ? [explainRemainder(distribution, formatters)]
      : []),
    ...distribution.otherRelatives.map((status) => explainOtherRelative(status, formatters)),
  ];
}

export function formatExplanationText(
  { title, share, reasons }: ShareExplanation,
  { t }: Localization,
): string {
  const heading = `${title}: ${share ? `${share.fraction} = ${share.amount}` : t('faraidh.noShare')}`;
  const reasonLines = reasons.map(({ text, source }) =>
    source ? `${text} (${t(`faraidh.sources.${source}`)})` : text,
  );
  return [heading, share?.perPerson, ...reasonLines].filter(Boolean).join('\n');
}
