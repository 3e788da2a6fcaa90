import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { WrapRow } from '../../../components/layout/WrapRow';
import { SheetForm } from '../../../components/modals/FormSheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import { MAX_CURRENCY_SYMBOL_LENGTH } from '../../../domain/limits';
import { toMinorUnits } from '../../../domain/money';
import { formatMinorUnits } from '../../../domain/numberFormat';
import { useSaveSettingsMutation } from '../../../state/api/settingsApi';
import { useSettings } from '../../../state/hooks';
import type { Settings } from '../../../types/settings';

export const EXAMPLE_AMOUNT = toMinorUnits(1234);

type CurrencyValues = Pick<Settings, 'currencySymbol' | 'decimals'>;

export function CurrencyForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const { language, currencySymbol, decimals } = useSettings();
  const [saveSettings] = useSaveSettingsMutation();
  const form = useForm<CurrencyValues>({
    mode: 'onTouched',
    defaultValues: { currencySymbol, decimals },
  });
  const values = form.watch();

  async function saveCurrency(submitted: CurrencyValues): Promise<void> {
    const { error } = await saveSettings({
      ...submitted,
      currencySymbol: submitted.currencySymbol.trim(),
    });
    if (!error) {
      onSaved();
    }
  }

  return (
    <SheetForm
      hasChanges={form.formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(saveCurrency)}
        />
      }
    >
      <FittedAmount variant="display" color="primary" align="center">
        {formatMinorUnits(EXAMPLE_AMOUNT, { ...values, language })}
      </FittedAmount>
      <FormTextField
        control={form.control}
        name="currencySymbol"
        label={t('settings.currencySymbol')}
        requiredMessage={t('settings.symbolRequired')}
        maxCharacterCount={MAX_CURRENCY_SYMBOL_LENGTH}
        autoCorrect={false}
      />
      <WrapRow role="radiogroup" aria-label={t('settings.decimals')}>
        {([0, 2] as const).map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`settings.decimalOptions.decimals${option}`)}
            isSelected={values.decimals === option}
            onPress={() => form.setValue('decimals', option, { shouldDirty: true })}
          />
        ))}
      </WrapRow>
      <Text variant="caption" color="textSubtle">
        {t('settings.currencyHint')}
      </Text>
    </SheetForm>
  );
}
