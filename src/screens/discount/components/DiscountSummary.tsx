import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { AmountLine, MISSING_AMOUNT_TEXT } from '../../../components/lists/AmountLine';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import type { DiscountResult } from '../../../domain/discount';
import { useFormatter } from '../../../i18n/FormatterContext';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';

/** The header does not scroll, so its text scales less than the form's. */
const HEADER_TEXT = { color: 'onHeader', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

interface DiscountSummaryProps {
  result: DiscountResult | null;
  /** Moves the final price into the panel, to leave a field visible above the keyboard. */
  isCompact: boolean;
}

export function DiscountSummary({ result, isCompact }: DiscountSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal } = useFormatter();
  const finalPriceLabel = t('discount.finalPrice');
  const finalPriceText = result ? formatMoney(result.finalPrice) : MISSING_AMOUNT_TEXT;
  const savingsLabel = result?.savings
    ? t('discount.savingsWithPercent', { percent: formatDecimal(String(result.savingsPct)) })
    : t('discount.savings');
  const lines = [
    { key: 'savings', label: savingsLabel },
    { key: 'afterDiscount', label: t('discount.afterDiscount') },
    { key: 'tax', label: t('discount.fields.tax') },
  ] as const;
  const variant = isCompact ? 'caption' : 'label';

  return (
    <View style={styles.summary}>
      {!isCompact && (
        <View accessible aria-label={`${finalPriceLabel}, ${finalPriceText}`} aria-live="polite">
          <Text variant="label" weight="medium" color="onHeaderMuted" align="center">
            {finalPriceLabel}
          </Text>
          <FittedAmount variant="hero" color="onHeader" align="center">
            {finalPriceText}
          </FittedAmount>
        </View>
      )}
      <HeaderPanel style={!isCompact && styles.spacedLines}>
        {isCompact && (
          <AmountLine
            label={finalPriceLabel}
            amountText={finalPriceText}
            labelProps={{ ...HEADER_TEXT, variant: 'row' }}
            amountProps={{ ...HEADER_TEXT, variant: 'headline', weight: 'bold' }}
          />
        )}
        {lines.map(({ key, label }) => (
          <AmountLine
            key={key}
            label={label}
            amountText={result && formatMoney(result[key])}
            labelProps={{ ...HEADER_TEXT, variant, weight: 'medium' }}
            amountProps={{ ...HEADER_TEXT, variant, weight: 'bold' }}
          />
        ))}
      </HeaderPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginTop: -spacing.xs },
  spacedLines: { gap: 6 },
});
