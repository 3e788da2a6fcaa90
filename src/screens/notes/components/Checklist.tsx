import { useCallback, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { hasPrice } from '../../../domain/checklist';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { sizes, spacing } from '../../../theme';
import type { ChecklistItem } from '../../../types/note';
import { useChecklistEditing } from '../hooks/useChecklistEditing';
import { useDraftSelector } from '../hooks/useNoteDraft';
import { useRowLimit } from '../hooks/useRowLimit';
import type { NoteDraft } from '../NoteDraft';
import { ChecklistRow } from './ChecklistRow';
import { PriceSheet } from './PriceSheet';

export interface ChecklistHandle {
  focus(): void;
}

interface ChecklistProps {
  draft: NoteDraft;
  ref: Ref<ChecklistHandle>;
}

export function Checklist({ draft, ref }: ChecklistProps): ReactElement {
  const { t } = useTranslation();
  const items = useDraftSelector(draft, state => state.content.items);
  const { actions, caret } = useChecklistEditing(draft);
  const [activeItemId, setActiveItemId] = useState<string | null>(null);
  const [pricedItem, setPricedItem] = useState<ChecklistItem | null>(null);
  const { open: openPriceSheet, props: priceSheetProps } = useDisclosure();
  const rowLimit = useRowLimit(items.length);
  useImperativeHandle(ref, () => ({ focus: actions.focusFirstItem }), [actions]);

  const untickedItems = items.filter(item => !item.done);
  const tickedItems = items.filter(item => item.done);
  const isPricedList = items.some(hasPrice);

  const handleEditPrice = useCallback(
    (item: ChecklistItem) => {
      setPricedItem(item);
      openPriceSheet();
    },
    [openPriceSheet],
  );

  function renderRow(item: ChecklistItem, index: number): ReactElement {
    return (
      <ChecklistRow
        key={item.id}
        item={item}
        isFirst={index === 0}
        isLast={item === tickedItems.at(-1)}
        isActive={item.id === activeItemId}
        isPricedList={isPricedList}
        caretIndex={caret?.itemId === item.id ? caret.index : null}
        actions={actions}
        onActivate={setActiveItemId}
        onEditPrice={handleEditPrice}
      />
    );
  }

  // One keyed array, so that a ticked row moves with its focus and its animation. The rows are not
  // virtualised, because recycling an input hands its focus to another item.
  return (
    <View>
      {[
        ...untickedItems.slice(0, rowLimit).map(renderRow),
        <GroupedRow key="add" isFirst={untickedItems.length === 0} isLast>
          <Touchable label={t('notes.addItem')} onPress={actions.addItem} style={styles.addButton}>
            <Icon name="add" size={24} color="primary" />
            <Text variant="row" color="primary">
              {t('notes.addItem')}
            </Text>
          </Touchable>
        </GroupedRow>,
        tickedItems.length > 0 && (
          <SectionTitle
            key="ticked"
            title={t('notes.ticked', { tickedCount: tickedItems.length })}
            action={{ label: t('notes.untickAll'), onPress: actions.untickAll }}
            style={styles.tickedTitle}
          />
        ),
        ...tickedItems.slice(0, rowLimit).map(renderRow),
      ]}
      {pricedItem && (
        <PriceSheet {...priceSheetProps} item={pricedItem} onSave={actions.setPrice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md + 2,
  },
  tickedTitle: { marginTop: spacing.lg, marginBottom: spacing.md },
});
