import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FormAmountField } from '../../../components/forms/FormAmountField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AmountLine } from '../../../components/lists/AmountLine';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { SheetForm } from '../../../components/modals/FormSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { readValidAmount, toAmountInput } from '../../../domain/amountInput';
import type { MoneyFormat } from '../../../domain/numberFormat';
import { sumAmounts } from '../../../domain/split';
import { MAX_SPLIT_ITEM_COUNT, MAX_SPLIT_ITEM_NAME_LENGTH } from '../../../domain/splitLimits';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { SplitItem } from '../../../types/split';
import { createId } from '../../../utils/createId';
import { getItemLabel, type LabelledPerson } from '../splitText';
import { ButtonRow } from './ButtonRow';
import { PersonPicker } from './PersonPicker';

/** A longer price would be cut off beside the name, so it takes its own line. */
const MAX_INLINE_PRICE_LENGTH = '999,999'.length;
// In dp at the default font scale.
const MIN_NAME_WIDTH = 148;
const MIN_PRICE_WIDTH = 128;

interface ItemValues extends Omit<SplitItem, 'amount'> {
  index: number;
  amountText: string;
}

interface ItemFormProps {
  items: SplitItem[];
  /** The item to show first; `items.length` for a new one. */
  initialIndex: number;
  /** Who the item can be assigned to; nobody in an equal split. */
  people: LabelledPerson[];
  onSave(item: SplitItem): void;
  onDelete(item: SplitItem): void;
  onClose(): void;
}

function toItemValues(items: SplitItem[], index: number, format: MoneyFormat): ItemValues {
  const item = items[index];
  if (item === undefined) {
    return { index, id: createId(), name: '', amountText: '', personIds: [] };
  }
  const { amount, ...fields } = item;
  return { ...fields, index, amountText: toAmountInput(amount, format) };
}

/** Steps through the items, and past the last one to new ones, without closing its sheet. */
export function ItemForm({
  items,
  initialIndex,
  people,
  onSave,
  onDelete,
  onClose,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatMoney } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [defaultValues] = useState(() => toItemValues(items, initialIndex, moneyFormat));
  const form = useForm({ defaultValues });
  const { isDirty } = form.formState;
  const [index, priceText] = useWatch({ control: form.control, name: ['index', 'amountText'] });
  const { field: personIdsField } = useController({ control: form.control, name: 'personIds' });
  const storedItem = items[index];
  const hasNextItem = index + 1 < MAX_SPLIT_ITEM_COUNT;
  const isPriceInline = priceText.length <= MAX_INLINE_PRICE_LENGTH;
  const priceWidth = isPriceInline ? MIN_PRICE_WIDTH * fontScale : '100%';

  function saveItem({ id, name, amountText, personIds }: ItemValues): void {
    const amount = readValidAmount(amountText, moneyFormat.decimals);
    onSave({ id, name: name.trim(), amount, personIds });
  }

  const handleNext = form.handleSubmit(values => {
    saveItem(values);
    if (index + 1 >= items.length) {
      form.setFocus('name');
    }
    form.reset(toItemValues(items, index + 1, moneyFormat));
  });

  const handleDone = form.handleSubmit(values => {
    saveItem(values);
    onClose();
  });

  const footer = (
    <>
      {items.length > 0 && (
        <AmountLine
          label={
            hasNextItem
              ? t('split.items.count', { count: items.length })
              : t('split.itemsErrors.tooMany', { maxCount: MAX_SPLIT_ITEM_COUNT })
          }
          amountText={formatMoney(sumAmounts(items))}
        />
      )}
      <ButtonRow
        leading={
          storedItem && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('split.items.delete')}
              onPress={() => onDelete(storedItem)}
            />
          )
        }
        secondary={{ label: t('common.done'), onPress: isDirty ? handleDone : onClose }}
        primary={{ label: t('split.items.next'), isDisabled: !hasNextItem, onPress: handleNext }}
      />
    </>
  );

  return (
    <SheetForm hasChanges={isDirty} footer={footer}>
      <WrapRow style={styles.fields}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('split.items.name')}
          placeholder={getItemLabel('', index, t)}
          maxCharacterCount={MAX_SPLIT_ITEM_NAME_LENGTH}
          autoFocus={defaultValues.amountText === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('amountText')}
          style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        />
        <FormAmountField
          control={form.control}
          name="amountText"
          label={t('split.items.price')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => (hasNextItem ? handleNext() : handleDone())}
          style={[styles.price, { flexBasis: priceWidth }]}
        />
      </WrapRow>
      {people.length > 0 && (
        <>
          <SectionTitle title={t('split.items.people')} />
          <PersonPicker
            people={people}
            selectedIds={personIdsField.value}
            onChange={personIdsField.onChange}
          />
        </>
      )}
    </SheetForm>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  name: { flexGrow: 2, flexShrink: 1 },
  price: { flexGrow: 1, flexShrink: 1 },
});
