import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/forms/FieldError';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { toCategoryOption } from '../../../components/modals/recordOptions';
import { Card } from '../../../components/ui/Card';
import { PALETTE } from '../../../domain/palette';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { spacing } from '../../../theme';
import type { Category, CategoryKind } from '../../../types/category';
import { CategorySheet } from '../../categories/components/CategorySheet';
import type { TransactionDraft } from '../transactionDraft';
import { CategoryTile } from './CategoryTile';

interface CategoryGridProps {
  kind: CategoryKind;
  /** Most used first. */
  categories: Category[];
}

/** Returns the first `count` categories, with the selected one replacing the last if it is not among them. */
function selectVisibleCategories(
  categories: Category[],
  selectedId: string | null,
  count: number,
): Category[] {
  const hiddenSelection = categories.slice(count).find(category => category.id === selectedId);
  return hiddenSelection
    ? [...categories.slice(0, count - 1), hiddenSelection]
    : categories.slice(0, count);
}

export const CategoryGrid = memo(function CategoryGridView({
  kind,
  categories,
}: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const listSheet = useDisclosure();
  const creationSheet = useDisclosure();
  const visibleCount = useIsShortWindow() ? 3 : 7;
  const { field, fieldState } = useController<TransactionDraft, 'categoryId'>({
    name: 'categoryId',
    rules: { required: t('transactions.categoryRequired') },
  });
  const categoriesOfKind = categories.filter(category => category.kind === kind);

  return (
    <Card style={styles.card}>
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={t('common.category')} style={styles.grid}>
        {selectVisibleCategories(categoriesOfKind, field.value, visibleCount).map(
          ({ id, name, icon, color }) => (
            <CategoryTile
              key={id}
              name={name}
              icon={icon}
              color={color}
              isSelected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ),
        )}
        <CategoryTile
          name={t('transactions.moreCategories')}
          icon="ellipsis-horizontal"
          color={PALETTE.grey}
          onPress={listSheet.open}
        />
      </View>
      <OptionSheet
        {...listSheet.props}
        title={t('common.category')}
        options={categoriesOfKind.map(toCategoryOption)}
        selectedValue={field.value}
        onSelect={field.onChange}
        creation={{ title: t('categories.new'), onPress: creationSheet.open }}
      />
      <CategorySheet {...creationSheet.props} kind={kind} onSaved={field.onChange} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', rowGap: spacing.xs },
});
