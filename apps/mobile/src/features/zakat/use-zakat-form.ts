import { type ZakatInput, zakatInputSchema } from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { zakatDraftValue } from '../../store';
import { createAmountSchema, type DraftForm, formatAmountInput, useDraftForm } from '../amounts';

/** The fields have the names of `ZakatInput`, and hold typed text. */
export type ZakatForm = DraftForm<ZakatInput, ZakatInput>;

export function useZakatForm(): ZakatForm {
  const localization = useLocalization();
  const amountSchema = createAmountSchema(localization);
  const formatInput = (value: string): string => formatAmountInput(value, localization);
  return useDraftForm({
    definition: zakatDraftValue,
    schema: zakatInputSchema.extend({
      cash: amountSchema,
      investments: amountSchema,
      goldWeight: amountSchema,
      silverWeight: amountSchema,
      goldPrice: amountSchema,
      silverPrice: amountSchema,
      debts: amountSchema,
    }),
    formatDraft: (draft) => ({
      ...draft,
      cash: formatInput(draft.cash),
      investments: formatInput(draft.investments),
      goldWeight: formatInput(draft.goldWeight),
      silverWeight: formatInput(draft.silverWeight),
      goldPrice: formatInput(draft.goldPrice),
      silverPrice: formatInput(draft.silverPrice),
      debts: formatInput(draft.debts),
    }),
  });
}
