import { memo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../../../components/forms/FormAmountField';
import { FormSheet, SheetForm } from '../../../components/modals/FormSheet';
import { Button } from '../../../components/ui/Button';
import { readValidAmount, toAmountInput } from '../../../domain/amountInput';
import { hasPrice } from '../../../domain/checklist';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { ChecklistItem } from '../../../types/note';

interface PriceFormProps {
  item: ChecklistItem;
  onSave(itemId: string, price: number | null): void;
  onClose(): void;
}

function PriceForm({ item, onSave, onClose }: PriceFormProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat } = useFormatter();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { priceText: item.price === null ? '' : toAmountInput(item.price, moneyFormat) },
  });
  const { isDirty } = formState;

  function savePrice(price: number | null): void {
    onSave(item.id, price);
    onClose();
  }

  // An unchanged field keeps hundredths that the current `decimals` setting does not show.
  const handleSave = handleSubmit(({ priceText }) =>
    savePrice(isDirty ? readValidAmount(priceText, moneyFormat.decimals) || null : item.price),
  );

  return (
    <SheetForm
      hasChanges={isDirty}
      footer={
        <>
          <Button label={t('common.save')} onPress={handleSave} />
          {hasPrice(item) && (
            <Button
              variant="neutral"
              label={t('notes.removePrice')}
              onPress={() => savePrice(null)}
            />
          )}
        </>
      }
    >
      <FormAmountField
        control={control}
        name="priceText"
        label={t('notes.price')}
        isOptional
        autoFocus
        onSubmitEditing={() => handleSave()}
      />
    </SheetForm>
  );
}

function PriceSheetContent({
  isOpen,
  ...formProps
}: PriceFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const title = formProps.item.text.trim() || t('notes.item');
  return (
    <FormSheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <PriceForm {...formProps} />
    </FormSheet>
  );
}

export const PriceSheet = memo(PriceSheetContent);
