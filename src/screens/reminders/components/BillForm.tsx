import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormAmountField } from '../../../components/forms/FormAmountField';
import { OptionRow } from '../../../components/forms/OptionRow';
import { SheetForm } from '../../../components/modals/FormSheet';
import type { Option } from '../../../components/modals/OptionSheet';
import { SheetActions } from '../../../components/modals/SheetActions';
import { readValidAmount, toAmountInput } from '../../../domain/amountInput';
import { BILL_NOTICE_DAYS } from '../../../domain/bills';
import { PALETTE } from '../../../domain/palette';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { IconName } from '../../../types/icon';
import type { BillDetails } from '../../../types/reminder';
import { useBillOptions } from '../hooks/useBillOptions';
import { Hint } from './Hint';

interface BillValues extends Omit<BillDetails, 'amount'> {
  amountText: string;
}

interface LinkFieldProps {
  control: Control<BillValues>;
  name: 'categoryId' | 'walletId';
  title: string;
  placeholderIcon: IconName;
  options: Option<string>[];
}

interface BillFormProps {
  bill: BillDetails | null;
  /** Receives null when the bill is removed. */
  onSubmit(bill: BillDetails | null): void;
}

function LinkField({
  control,
  name,
  title,
  placeholderIcon,
  options,
}: LinkFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const noneOption: Option<string> = {
    value: '',
    title: t('bills.none'),
    subtitle: t('bills.chooseLater'),
    icon: placeholderIcon,
    iconTint: PALETTE.grey,
  };
  const selectedOption = options.find(({ value }) => value === field.value) ?? noneOption;
  return (
    <OptionRow
      title={title}
      icon={selectedOption.icon}
      iconTint={selectedOption.iconTint}
      options={[noneOption, ...options]}
      selectedValue={selectedOption.value}
      onSelect={value => field.onChange(value === noneOption.value ? null : value)}
    />
  );
}

export function BillForm({ bill, onSubmit }: BillFormProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const { categoryOptions, walletOptions } = useBillOptions();
  const initialAmountText = bill ? toAmountInput(bill.amount, moneyFormat) : '';
  const { control, formState, handleSubmit } = useForm<BillValues>({
    mode: 'onTouched',
    defaultValues: {
      amountText: initialAmountText,
      categoryId: bill?.categoryId ?? null,
      walletId: bill?.walletId ?? null,
    },
  });

  const handleAttach = handleSubmit(({ amountText, ...links }) => {
    // An unedited amount keeps its hundredths, which the field may display rounded.
    const amount =
      bill && amountText === initialAmountText
        ? bill.amount
        : readValidAmount(amountText, moneyFormat.decimals);
    onSubmit({ amount, ...links });
  });

  const footer = (
    <SheetActions
      primary={{ label: t(bill ? 'common.done' : 'bills.attach'), onPress: handleAttach }}
      deleteLabel={t('bills.remove')}
      onDelete={bill ? () => onSubmit(null) : undefined}
    />
  );

  return (
    <SheetForm hasChanges={formState.isDirty} footer={footer}>
      <FormAmountField
        control={control}
        name="amountText"
        label={t('common.amount')}
        autoFocus={bill === null}
      />
      <View style={styles.links}>
        <LinkField
          control={control}
          name="categoryId"
          title={t('common.category')}
          placeholderIcon="pricetag"
          options={categoryOptions}
        />
        <LinkField
          control={control}
          name="walletId"
          title={t('common.wallet')}
          placeholderIcon="wallet"
          options={walletOptions}
        />
      </View>
      <Hint>{t('bills.hint', { days: BILL_NOTICE_DAYS })}</Hint>
    </SheetForm>
  );
}

const styles = StyleSheet.create({
  links: { marginHorizontal: -spacing.lg },
});
