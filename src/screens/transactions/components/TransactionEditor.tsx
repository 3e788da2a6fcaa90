import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { FormContent } from '../../../components/layout/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { WrapRow } from '../../../components/layout/WrapRow';
import { DiscardGuard } from '../../../components/modals/DiscardGuard';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { SaveTransactionInput, TransactionWithFee } from '../../../services/transactions';
import { useAppSelector } from '../../../state/hooks';
import { spacing } from '../../../theme';
import type { Category } from '../../../types/category';
import {
  TRANSACTION_TYPES,
  type TransactionPrefill,
  type TransactionType,
} from '../../../types/transaction';
import type { Wallet } from '../../../types/wallet';
import { useTransactionActions } from '../hooks/useTransactionActions';
import { applyDraft, buildNewInput, toDraft, type TransactionDraft } from '../transactionDraft';
import { AmountDisplay } from './AmountDisplay';
import { AmountKeypad } from './AmountKeypad';
import { CategoryGrid } from './CategoryGrid';
import { DateTimeChips } from './DateTimeChips';
import { NoteField } from './NoteField';
import { TransferFields } from './TransferFields';
import { WalletChip } from './WalletChip';

interface TransactionEditorProps {
  stored: TransactionWithFee | null;
  prefill: TransactionPrefill;
  wallets: Wallet[];
  /** Most used first. */
  categories: Category[];
}

export function TransactionEditor({
  stored,
  prefill,
  wallets,
  categories,
}: TransactionEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { moneyFormat } = useFormatter();
  const lastWalletId = useAppSelector(state => state.display.lastWalletId);
  const { isFinished, saveRecord, deleteRecord } = useTransactionActions();
  const [initial] = useState<SaveTransactionInput>(() =>
    stored
      ? { record: stored.record, feeAmount: stored.fee?.amount ?? 0 }
      : buildNewInput(prefill, wallets, lastWalletId, clock.getCurrentTime()),
  );
  const form = useForm<TransactionDraft>({
    mode: 'onTouched',
    defaultValues: toDraft(initial, moneyFormat),
  });
  const type = useWatch({ control: form.control, name: 'type' });

  // An archived wallet stays selectable on its own transactions.
  const ownWalletIds = [initial.record.walletId, initial.record.toWalletId];
  const selectableWallets = wallets.filter(
    wallet => !wallet.archived || ownWalletIds.includes(wallet.id),
  );
  const isSecondWalletMissing = type === 'transfer' && selectableWallets.length < 2;

  function handleTypeChange(nextType: TransactionType): void {
    if (nextType !== type) {
      form.setValue('type', nextType, { shouldDirty: stored !== null });
      form.setValue(
        'categoryId',
        nextType === initial.record.type ? initial.record.categoryId : null,
      );
      form.clearErrors();
    }
  }

  function handleDuplicate(): void {
    const { record, feeAmount } = initial;
    navigation.dispatch(
      StackActions.replace('TransactionEditor', {
        prefill: { ...record, feeAmount } satisfies TransactionPrefill,
      }),
    );
  }

  const handleSave = form.handleSubmit(draft =>
    saveRecord(applyDraft(initial, draft, selectableWallets, moneyFormat), stored === null),
  );
  const typeOptions = TRANSACTION_TYPES.map(value => ({
    value,
    label: t(`transactions.types.${value}`),
  }));

  const footer = (
    <>
      <AmountKeypad />
      <View style={styles.actions}>
        {stored && (
          <>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('common.delete')}
              onPress={() => deleteRecord(stored)}
            />
            <IconButton
              icon="copy-outline"
              label={t('transactions.duplicate')}
              onPress={handleDuplicate}
            />
          </>
        )}
        {isSecondWalletMissing ? (
          <Button
            icon="add"
            label={t('transactions.createWallet')}
            onPress={() => navigation.navigate('WalletEditor')}
            style={styles.mainAction}
          />
        ) : (
          <Button
            label={t(`transactions.save.${type}`)}
            isLoading={form.formState.isSubmitting || isFinished}
            onPress={handleSave}
            style={styles.mainAction}
          />
        )}
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          exit="close"
          title={
            initial.source ? (
              t('transactions.newExpense')
            ) : (
              <SegmentedControl options={typeOptions} value={type} onChange={handleTypeChange} />
            )
          }
        >
          <AmountDisplay initialAmount={initial.record.amount} />
        </ScreenHeader>
        <FormContent footer={footer}>
          {type === 'transfer' ? (
            <TransferFields wallets={selectableWallets} />
          ) : (
            <CategoryGrid kind={type} categories={categories} />
          )}
          <WrapRow>
            {type !== 'transfer' && <WalletChip wallets={selectableWallets} />}
            <DateTimeChips />
          </WrapRow>
          <NoteField />
        </FormContent>
        <DiscardGuard hasChanges={form.formState.isDirty} isFinished={isFinished} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mainAction: { flex: 1, paddingHorizontal: spacing.sm },
});
