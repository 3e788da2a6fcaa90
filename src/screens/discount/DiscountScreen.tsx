import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { AmountField } from '../../components/forms/AmountField';
import { FieldError } from '../../components/forms/FieldError';
import { FieldRow } from '../../components/forms/FieldRow';
import { PercentField } from '../../components/forms/PercentField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { WrapRow } from '../../components/layout/WrapRow';
import { showUndoToast } from '../../components/modals/toasts';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MAX_AMOUNT } from '../../domain/money';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useFormatter } from '../../i18n/FormatterContext';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { DiscountSummary } from './components/DiscountSummary';
import { PercentChips } from './components/PercentChips';
import {
  EMPTY_DISCOUNT_DRAFT,
  evaluateDiscountDraft,
  findExpenseError,
  type DiscountDraft,
} from './discountDraft';

const DISCOUNT_PERCENTS = [5, 10, 20, 25, 30, 50];
const EXTRA_DISCOUNT_PERCENTS = [5, 10, 20, 25, 30];
const TAX_PERCENTS = [0, 10, 11, 12];
// In dp at the default font scale.
const MIN_TAX_FIELD_WIDTH = 82;
const MIN_TAX_CHIPS_WIDTH = 172;

interface FieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus(): void;
}

export function DiscountScreen({ navigation }: ScreenProps<'Discount'>): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatMoney, formatAmountError } = useFormatter();
  const isShortWindow = useIsShortWindow();
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useState(EMPTY_DISCOUNT_DRAFT);
  const [lastFocusedField, setLastFocusedField] = useState<keyof DiscountDraft>('price');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { result, amountErrors } = evaluateDiscountDraft(draft, moneyFormat.decimals);
  const expenseError = result && findExpenseError(result.finalPrice);
  const isExtraTargeted = lastFocusedField === 'extraDiscount';

  function getFieldProps(name: keyof DiscountDraft): FieldProps {
    return {
      label: t(`discount.fields.${name}`),
      value: draft[name],
      onChangeText: text => setDraft(current => ({ ...current, [name]: text })),
      onFocus: () => setLastFocusedField(name),
    };
  }

  function handleClear(): void {
    setDraft(EMPTY_DISCOUNT_DRAFT);
    setLastFocusedField('price');
    setIsSubmitted(false);
    showUndoToast(t('discount.cleared'), () => setDraft(draft));
  }

  function handleSave(): void {
    const canSave = result !== null && expenseError === null;
    setIsSubmitted(!canSave);
    if (canSave) {
      Keyboard.dismiss();
      navigation.navigate('TransactionEditor', { prefill: { amount: result.finalPrice } });
    }
  }

  const saveAction = (
    <>
      {isSubmitted && !result && <FieldError message={t('common.invalidFields')} />}
      {isSubmitted && expenseError && (
        <FieldError
          message={t(`discount.expenseErrors.${expenseError}`, {
            maximum: formatMoney(MAX_AMOUNT),
          })}
        />
      )}
      <Button icon="wallet-outline" label={t('common.saveAsExpense')} onPress={handleSave} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('discount.title')}
        actions={
          <IconButton
            variant="header"
            icon="refresh"
            label={t('discount.clear')}
            isDisabled={draft === EMPTY_DISCOUNT_DRAFT}
            onPress={handleClear}
          />
        }
      >
        <Deferred>
          <DiscountSummary result={result} isCompact={isShortWindow} />
        </Deferred>
      </ScreenHeader>
      <FormContent footer={!isShortWindow && saveAction}>
        <Card style={styles.card}>
          <AmountField
            {...getFieldProps('price')}
            autoFocus
            errorMessage={formatAmountError(draft.price || isSubmitted ? amountErrors.price : null)}
          />
          <FieldRow>
            <PercentField {...getFieldProps('discount')} />
            <PercentField {...getFieldProps('extraDiscount')} />
          </FieldRow>
          <PercentChips
            {...getFieldProps(isExtraTargeted ? 'extraDiscount' : 'discount')}
            percents={isExtraTargeted ? EXTRA_DISCOUNT_PERCENTS : DISCOUNT_PERCENTS}
            prefix={isExtraTargeted ? '+' : ''}
          />
          <FieldRow>
            {(['flatDiscount', 'maxDiscount'] as const).map(name => (
              <AmountField
                key={name}
                {...getFieldProps(name)}
                placeholder={t('common.optional')}
                errorMessage={formatAmountError(amountErrors[name])}
              />
            ))}
          </FieldRow>
        </Card>
        <Card style={styles.card}>
          <WrapRow style={styles.taxRow}>
            <PercentField
              {...getFieldProps('tax')}
              style={[styles.taxField, { flexBasis: MIN_TAX_FIELD_WIDTH * fontScale }]}
            />
            <View style={[styles.taxChips, { flexBasis: MIN_TAX_CHIPS_WIDTH * fontScale }]}>
              <PercentChips {...getFieldProps('tax')} percents={TAX_PERCENTS} />
            </View>
          </WrapRow>
        </Card>
        {isShortWindow && saveAction}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  taxRow: { alignItems: 'flex-start', rowGap: 0 },
  taxField: { flexGrow: 1 },
  taxChips: { flexGrow: 2, flexShrink: 1, marginTop: 6 },
});
