import { memo, useCallback, useMemo, useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { FormSheet } from '../../../components/modals/FormSheet';
import { showUndoToast, showWarningToast } from '../../../components/modals/toasts';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { sumAmounts } from '../../../domain/split';
import { MAX_SPLIT_ITEM_COUNT } from '../../../domain/splitLimits';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { FormatterContext, useFormatter } from '../../../i18n/FormatterContext';
import { sizes, spacing } from '../../../theme';
import type { SplitItem } from '../../../types/split';
import type { SplitDraft, SplitDraftAction } from '../splitDraft';
import { labelPeople } from '../splitText';
import { ItemForm } from './ItemForm';
import { ItemRow } from './ItemRow';

/** The width that a row keeps for an item's name, its price and the padding, beside the toggles. */
const MIN_DETAILS_WIDTH = 136;

interface ItemListProps extends Pick<SplitDraft, 'mode' | 'items' | 'people'> {
  dispatch: Dispatch<SplitDraftAction>;
}

export const ItemList = memo(function ItemListView({
  mode,
  items,
  people,
  dispatch,
}: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { open: openSheet, props: sheetProps } = useDisclosure();
  const [listWidth, setListWidth] = useState(windowWidth);
  const [editedIndex, setEditedIndex] = useState(0);
  const assignablePeople = useMemo(
    () => (mode === 'item' ? labelPeople(people, t) : []),
    [mode, people, t],
  );
  const hasToggles =
    mode === 'item' &&
    MIN_DETAILS_WIDTH * fontScale + people.length * sizes.touchTarget <= listWidth;

  const handleSave = useCallback(
    (item: SplitItem) => dispatch({ type: 'saveItem', item }),
    [dispatch],
  );

  const handleEdit = useCallback(
    (index: number) => {
      setEditedIndex(index);
      openSheet();
    },
    [openSheet],
  );

  function handleAdd(): void {
    if (items.length < MAX_SPLIT_ITEM_COUNT) {
      handleEdit(items.length);
    } else {
      showWarningToast(t('split.itemsErrors.tooMany', { maxCount: MAX_SPLIT_ITEM_COUNT }));
    }
  }

  function handleDelete(item: SplitItem): void {
    const index = items.indexOf(item);
    sheetProps.onClose();
    dispatch({ type: 'deleteItem', itemId: item.id });
    showUndoToast(t('split.items.deleted'), () => dispatch({ type: 'saveItem', item, index }));
  }

  return (
    <View onLayout={event => setListWidth(event.nativeEvent.layout.width)}>
      <RowGroup>
        {items.length === 0 && (
          <Text color="textMuted" style={styles.hint}>
            {t('split.items.hint')}
          </Text>
        )}
        {items.map((item, index) => (
          <ItemRow
            key={item.id}
            item={item}
            index={index}
            people={assignablePeople}
            hasToggles={hasToggles}
            onPress={handleEdit}
            onChange={handleSave}
          />
        ))}
        <WrapRow style={styles.footer}>
          <TextButton icon="add" label={t('split.items.add')} onPress={handleAdd} />
          {items.length > 0 && (
            <Text variant="caption" color="textSubtle" isNumeric>
              {t('split.lines.subtotal')} {formatter.formatMoney(sumAmounts(items))}
            </Text>
          )}
        </WrapRow>
      </RowGroup>
      <FormSheet {...sheetProps} title={t('split.items.title')}>
        {/* The sheet's portal is outside the editor's formatter, which has the split's decimals. */}
        <FormatterContext value={formatter}>
          <ItemForm
            items={items}
            initialIndex={editedIndex}
            people={assignablePeople}
            onSave={handleSave}
            onDelete={handleDelete}
            onClose={sheetProps.onClose}
          />
        </FormatterContext>
      </FormSheet>
    </View>
  );
});

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { justifyContent: 'space-between', rowGap: 0, paddingHorizontal: spacing.lg },
});
