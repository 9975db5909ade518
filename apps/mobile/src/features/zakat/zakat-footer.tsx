import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listMissingPrices, type ZakatInput, type ZakatResult } from '../../domain/zakat';
import { useLocalization } from '../../i18n';
import { Button, Row, SPACING, Text } from '../../ui';
import { useFormatMoney } from '../amounts';

/** The footer stays above the keyboard, and must leave room for the focused field. */
const MAX_FONT_SCALE = 1.4;
const BUTTON_STYLE = { minWidth: 104 };

interface ZakatFooterProps {
  /** Null while a field is invalid. */
  input: ZakatInput | null;
  result: ZakatResult | null;
  onSave(): void;
  /** Moves to the field that prevents a result. */
  onContinue(): void;
}

export function ZakatFooter({ input, result, onSave, onContinue }: ZakatFooterProps): ReactNode {
  const { t } = useLocalization();
  const formatMoney = useFormatMoney();
  const [missingPrice] = input ? listMissingPrices(input) : [];
  return (
    <Row gap={SPACING.md}>
      <View accessible role="status" aria-live="polite" style={{ flex: 1 }}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(result && !result.meetsNisab ? 'zakat.dueBelowNisab' : 'zakat.due')}
        </Text>
        {result ? (
          <Text variant="title" color="primary" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(result.due)}
          </Text>
        ) : (
          <Text variant="label" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(missingPrice ? `zakat.missingPrice.${missingPrice}` : 'zakat.invalidField')}
          </Text>
        )}
      </View>
      {result ? (
        <Button label={t('common.save')} onPress={onSave} style={BUTTON_STYLE} />
      ) : (
        <Button
          variant="secondary"
          label={t('common.continue')}
          onPress={onContinue}
          style={BUTTON_STYLE}
        />
      )}
    </Row>
  );
}
