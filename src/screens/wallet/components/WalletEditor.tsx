import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorGrid } from '../../../components/forms/ColorGrid';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormContent } from '../../../components/layout/FormContent';
import { WrapRow } from '../../../components/layout/WrapRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { DiscardGuard } from '../../../components/modals/DiscardGuard';
import { WALLET_TYPE_ICONS } from '../../../components/modals/recordOptions';
import { showSuccessToast } from '../../../components/modals/toasts';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { MAX_WALLET_NAME_LENGTH } from '../../../domain/limits';
import { PALETTE } from '../../../domain/palette';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSaveWalletMutation } from '../../../state/api/walletsApi';
import { sizes, spacing } from '../../../theme';
import { WALLET_TYPES, type Wallet, type WalletInput } from '../../../types/wallet';
import { createId } from '../../../utils/createId';
import { readValidBalance, toBalanceInput, type BalanceInput } from '../balanceInput';
import { BalanceField } from './BalanceField';

interface WalletValues extends Pick<WalletInput, 'name' | 'type' | 'color'> {
  balance: BalanceInput;
}

interface WalletEditorProps {
  wallets: Wallet[];
  /** The wallet to edit. Without it the form creates one. */
  walletId: string | undefined;
}

function buildNewWallet(wallets: Wallet[]): WalletInput {
  const unusedColor = Object.values(PALETTE).find(color =>
    wallets.every(wallet => wallet.color !== color),
  );
  return {
    id: createId(),
    name: '',
    type: 'bank',
    openingBalance: 0,
    color: unusedColor ?? PALETTE.green,
  };
}

export function WalletEditor({ wallets, walletId }: WalletEditorProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const [saveWallet] = useSaveWalletMutation();
  const [isSaved, setIsSaved] = useState(false);
  const [initial] = useState(
    () => wallets.find(wallet => wallet.id === walletId) ?? buildNewWallet(wallets),
  );
  const form = useForm<WalletValues>({
    mode: 'onTouched',
    defaultValues: {
      name: initial.name,
      type: initial.type,
      color: initial.color,
      balance: toBalanceInput(initial.openingBalance, moneyFormat),
    },
  });
  const [type, color] = useWatch({ control: form.control, name: ['type', 'color'] });

  const handleSave = form.handleSubmit(async ({ balance, ...values }) => {
    const { data: status } = await saveWallet({
      ...values,
      id: initial.id,
      name: values.name.trim(),
      openingBalance: readValidBalance(balance, initial.openingBalance, moneyFormat),
    });
    if (status === 'duplicateName') {
      form.setError('name', { message: t('wallet.duplicateName') }, { shouldFocus: true });
    } else if (status === 'saved') {
      showSuccessToast(t('wallet.saved'));
      setIsSaved(true);
    }
  });

  return (
    <FormProvider {...form}>
      <FormContent
        footer={
          <Button
            label={t('wallet.save')}
            isLoading={form.formState.isSubmitting || isSaved}
            onPress={handleSave}
          />
        }
      >
        <Card>
          <View style={styles.nameRow}>
            <IconCircle icon={WALLET_TYPE_ICONS[type]} tint={color} size={56} />
            <FormTextField
              control={form.control}
              name="name"
              label={t('common.name')}
              requiredMessage={t('common.nameRequired')}
              maxCharacterCount={MAX_WALLET_NAME_LENGTH}
              style={styles.name}
            />
          </View>
          <WrapRow role="radiogroup" aria-label={t('wallet.type')}>
            {WALLET_TYPES.map(option => (
              <Chip
                key={option}
                role="radio"
                label={t(`wallet.types.${option}`)}
                icon={WALLET_TYPE_ICONS[option]}
                isSelected={option === type}
                onPress={() => form.setValue('type', option, { shouldDirty: true })}
                style={styles.typeChip}
              />
            ))}
          </WrapRow>
        </Card>
        <Card>
          <BalanceField
            label={t('wallet.openingBalance')}
            initialBalance={initial.openingBalance}
          />
          <Text variant="caption" color="textSubtle" style={styles.hint}>
            {t('wallet.openingBalanceHint')}
          </Text>
        </Card>
        <Card>
          <SectionTitle title={t('common.color')} />
          <ColorGrid
            value={color}
            onChange={value => form.setValue('color', value, { shouldDirty: true })}
          />
        </Card>
      </FormContent>
      <DiscardGuard hasChanges={form.formState.isDirty} isFinished={isSaved} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  typeChip: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  hint: { paddingHorizontal: spacing.xs },
});
