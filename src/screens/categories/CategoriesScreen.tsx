import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../components/layout/FormContent';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { showSuccessToast } from '../../components/modals/toasts';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useListCategoriesQuery } from '../../state/api/categoriesApi';
import { CATEGORY_KINDS, type Category, type CategoryKind } from '../../types/category';
import { CategoryDeletionPrompts } from './components/CategoryDeletionPrompts';
import { CategorySheet } from './components/CategorySheet';
import { useCategoryDeletion } from './hooks/useCategoryDeletion';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const categoriesQuery = useListCategoriesQuery();
  const sheet = useDisclosure();
  const deletion = useCategoryDeletion();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [editedCategory, setEditedCategory] = useState<Category>();
  const categories = categoriesQuery.data?.filter(category => category.kind === kind);
  const otherCategories = categories?.filter(category => category.id !== editedCategory?.id) ?? [];

  function openSheet(category?: Category): void {
    setEditedCategory(category);
    sheet.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t('categories.title')}>
        <SegmentedControl
          options={CATEGORY_KINDS.map(value => ({
            value,
            label: t(`common.transactionTypes.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </ScreenHeader>
      <FormContent footer={<Button icon="add" label={t('categories.new')} onPress={openSheet} />}>
        {categories ? (
          <RowGroup>
            {categories.map(category => (
              <ListRow
                key={category.id}
                title={category.name}
                icon={category.icon}
                iconTint={category.color}
                hasChevron
                onPress={() => openSheet(category)}
              />
            ))}
          </RowGroup>
        ) : (
          <QueryFallback queries={[categoriesQuery]} />
        )}
      </FormContent>
      <CategorySheet
        {...sheet.props}
        kind={kind}
        category={editedCategory}
        onSaved={() => showSuccessToast(t('categories.saved'))}
        onDelete={otherCategories.length > 0 ? deletion.requestDeletion : undefined}
      />
      <CategoryDeletionPrompts deletion={deletion} replacements={otherCategories} />
    </Screen>
  );
}
