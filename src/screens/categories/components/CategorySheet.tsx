import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorGrid } from '../../../components/forms/ColorGrid';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { FormSheet, SheetForm } from '../../../components/modals/FormSheet';
import { SheetActions } from '../../../components/modals/SheetActions';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { MAX_CATEGORY_NAME_LENGTH } from '../../../domain/limits';
import { PALETTE } from '../../../domain/palette';
import { useSaveCategoryMutation } from '../../../state/api/categoriesApi';
import { spacing } from '../../../theme';
import type { Category, CategoryKind } from '../../../types/category';
import { createId } from '../../../utils/createId';
import { IconGrid } from './IconGrid';

interface CategorySheetProps extends OverlayProps {
  kind: CategoryKind;
  /** The category to edit. Without it the sheet creates one. */
  category?: Category;
  onSaved?(categoryId: string): void;
  /** Omitted for the last category of a kind, which cannot be deleted. */
  onDelete?(category: Category): void;
}

function CategoryFields({
  kind,
  category,
  onSaved,
  onDelete,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const [saveCategory] = useSaveCategoryMutation();
  const [defaultValues] = useState<Category>(
    () => category ?? { id: createId(), name: '', kind, color: PALETTE.green, icon: 'pricetag' },
  );
  const form = useForm<Category>({ mode: 'onTouched', defaultValues });
  const [color, icon] = useWatch({ control: form.control, name: ['color', 'icon'] });

  const handleSave = form.handleSubmit(async values => {
    const { data: status } = await saveCategory({ ...values, name: values.name.trim() });
    if (status === 'duplicateName') {
      form.setError('name', { message: t('categories.duplicateName') }, { shouldFocus: true });
    } else if (status === 'saved') {
      onSaved?.(values.id);
      onClose();
    }
  });

  function handleDelete(): void {
    onClose();
    onDelete?.(defaultValues);
  }

  const footer = (
    <SheetActions
      primary={{
        label: t('categories.save'),
        isLoading: form.formState.isSubmitting,
        onPress: handleSave,
      }}
      deleteLabel={t('categories.delete')}
      onDelete={category && onDelete && handleDelete}
    />
  );

  return (
    <SheetForm hasChanges={form.formState.isDirty} footer={footer}>
      <View style={styles.nameRow}>
        <IconCircle icon={icon} tint={color} size={56} />
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          requiredMessage={t('common.nameRequired')}
          maxCharacterCount={MAX_CATEGORY_NAME_LENGTH}
          style={styles.fill}
        />
      </View>
      {category && !onDelete && (
        <Text variant="caption" color="textSubtle">
          {t(`categories.lastOfKind.${kind}`)}
        </Text>
      )}
      <SectionTitle title={t('common.color')} />
      <ColorGrid
        value={color}
        onChange={value => form.setValue('color', value, { shouldDirty: true })}
      />
      <SectionTitle title={t('categories.icon')} />
      <IconGrid
        value={icon}
        tint={color}
        onChange={value => form.setValue('icon', value, { shouldDirty: true })}
      />
    </SheetForm>
  );
}

export function CategorySheet(props: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t(props.category ? 'categories.edit' : 'categories.new')}
    >
      <CategoryFields {...props} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
