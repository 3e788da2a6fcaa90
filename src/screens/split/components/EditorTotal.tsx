import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/forms/FieldError';
import { AmountLine } from '../../../components/lists/AmountLine';
import { MAX_AMOUNT } from '../../../domain/money';
import { sumAmounts } from '../../../domain/split';
import { MAX_SPLIT_ITEM_COUNT } from '../../../domain/splitLimits';
import { useFormatter } from '../../../i18n/FormatterContext';
import { COMPACT_FONT_SCALE } from '../../../theme';
import type { CalculatedSplit } from '../../../types/split';
import type { ItemsError } from '../evaluateSplitDraft';

interface EditorTotalProps {
  split: CalculatedSplit | null;
  itemsError: ItemsError | null;
  isSubmitted: boolean;
}

/** The live total or, as the field at fault may be scrolled out of sight, the reason that there is none. */
export function EditorTotal({ split, itemsError, isSubmitted }: EditorTotalProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const hasInvalidItems = itemsError !== null && itemsError !== 'empty';
  const limits = { maxCount: MAX_SPLIT_ITEM_COUNT, maxAmount: formatMoney(MAX_AMOUNT) };
  return (
    <>
      {split === null && (isSubmitted || hasInvalidItems) && (
        <FieldError
          message={
            itemsError ? t(`split.itemsErrors.${itemsError}`, limits) : t('split.invalidInput')
          }
        />
      )}
      <AmountLine
        label={t('split.total')}
        amountText={split && formatMoney(sumAmounts(split.shares))}
        amountProps={{
          variant: 'headline',
          weight: 'bold',
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
        }}
      />
    </>
  );
}
