import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SheetForm } from '../../../components/modals/FormSheet';
import { showSuccessToast } from '../../../components/modals/toasts';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { MAX_AMOUNT } from '../../../domain/money';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useCorrectBalanceMutation } from '../../../state/api/walletsApi';
import type { WalletWithBalance } from '../../../types/wallet';
import { parseBalanceInput, readValidBalance, toBalanceInput } from '../balanceInput';
import { BalanceField } from './BalanceField';

interface BalanceCorrectionFormProps {
  wallet: WalletWithBalance;
  onSaved(): void;
}

function DifferenceBanner({ difference }: { difference: number }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatter().formatMoney(Math.abs(difference));
  if (difference === 0) {
    return (
      <Banner tone="neutral" icon="checkmark-circle" title={t('wallet.correction.unchanged')} />
    );
  }
  return difference > 0 ? (
    <Banner tone="positive" icon="add-circle" title={t('wallet.correction.income', { amount })} />
  ) : (
    <Banner tone="danger" icon="remove-circle" title={t('wallet.correction.expense', { amount })} />
  );
}

export function BalanceCorrectionForm({
  wallet,
  onSaved,
}: BalanceCorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatMoney } = useFormatter();
  const [correctBalance] = useCorrectBalanceMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { balance: toBalanceInput(wallet.balance, moneyFormat) },
  });
  const input = useWatch({ control: form.control, name: 'balance' });
  const enteredBalance = parseBalanceInput(input, wallet.balance, moneyFormat).amount;

  const handleSave = form.handleSubmit(async ({ balance }) => {
    const { data: status } = await correctBalance({
      walletId: wallet.id,
      actualBalance: readValidBalance(balance, wallet.balance, moneyFormat),
      note: t('wallet.correction.note'),
    });
    if (status === 'tooLarge') {
      form.setError('balance', {
        message: t('wallet.correction.tooLarge', { maximum: formatMoney(MAX_AMOUNT) }),
      });
    } else if (status) {
      showSuccessToast(t(`wallet.correction.${status}`));
      onSaved();
    }
  });

  return (
    <FormProvider {...form}>
      <SheetForm
        hasChanges={form.formState.isDirty}
        footer={
          <Button
            label={t('wallet.correction.save')}
            isLoading={form.formState.isSubmitting}
            onPress={handleSave}
          />
        }
      >
        <Text color="textMuted">
          {t('wallet.correction.recorded', {
            amount: formatMoney(wallet.balance),
            name: wallet.name,
          })}
        </Text>
        <BalanceField
          label={t('wallet.correction.actualBalance')}
          initialBalance={wallet.balance}
        />
        {enteredBalance !== null && (
          <DifferenceBanner difference={enteredBalance - wallet.balance} />
        )}
      </SheetForm>
    </FormProvider>
  );
}
