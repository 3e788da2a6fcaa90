import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Deferred } from '../../../components/Deferred';
import { FieldError } from '../../../components/forms/FieldError';
import { AmountLine } from '../../../components/lists/AmountLine';
import { MAX_AMOUNT } from '../../../domain/money';
import { sumAmounts } from '../../../domain/split';
import { MAX_SPLIT_ITEM_COUNT } from '../../../domain/splitLimits';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useFormatter } from '../../../i18n/FormatterContext';
import { COMPACT_FONT_SCALE } from '../../../theme';
import type { CalculatedSplit } from '../../../types/split';
import type { ItemsError } from '../evaluateSplitDraft';

/** The footer does not scroll, so its text scales less than the form's. */
const FOOTER_TEXT = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface EditorFooterProps {
  split: CalculatedSplit | null;
  itemsError: ItemsError | null;
  isSubmitted: boolean;
  /** The buttons. On a small phone they make way for the field above the keyboard. */
  children: ReactNode;
}

/** Shows the live total, or why there is none: the invalid field may be scrolled out of view. */
export function EditorFooter({
  split,
  itemsError,
  isSubmitted,
  children,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasInvalidItems = itemsError !== null && itemsError !== 'empty';
  // The last share, because the first holds the rounding remainder.
  const equalShare = split?.mode === 'equal' ? split.shares.at(-1) : undefined;
  const limits = { maxCount: MAX_SPLIT_ITEM_COUNT, maxAmount: formatMoney(MAX_AMOUNT) };
  return (
    <>
      {split === null && (isSubmitted || hasInvalidItems) && (
        <FieldError
          message={
            itemsError ? t(`split.itemsErrors.${itemsError}`, limits) : t('common.invalidFields')
          }
        />
      )}
      <Deferred>
        <View>
          {equalShare && (
            <AmountLine
              label={t('split.perPerson')}
              amountText={formatMoney(equalShare.amount)}
              labelProps={FOOTER_TEXT}
              amountProps={{ ...FOOTER_TEXT, variant: 'section', color: 'primary', weight: 'bold' }}
            />
          )}
          <AmountLine
            label={t('split.total')}
            amountText={split && formatMoney(sumAmounts(split.shares))}
            labelProps={FOOTER_TEXT}
            amountProps={{ ...FOOTER_TEXT, variant: 'headline', weight: 'bold' }}
          />
        </View>
      </Deferred>
      {!(isShortWindow && isKeyboardVisible) && children}
    </>
  );
}
