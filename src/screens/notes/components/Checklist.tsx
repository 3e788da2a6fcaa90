import {
  useCallback,
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, VirtualizedList, type ListRenderItemInfo } from 'react-native';
import { FormContent } from '../../../components/layout/FormContent';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme';
import type { ChecklistItem } from '../../../types/note';
import { useChecklistEditing } from '../hooks/useChecklistEditing';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft, NoteDraftState } from '../NoteDraft';
import { AddItemRow } from './AddItemRow';
import { ChecklistRow } from './ChecklistRow';
import { PriceSheet } from './PriceSheet';

const MOUNTED_SCREEN_COUNT = 3;
const BATCH_ROW_COUNT = 3;
const ADD_ROW_KEY = 'add';
const TICKED_TITLE_KEY = 'ticked';

export interface ChecklistHandle {
  focus(): void;
}

interface ChecklistProps {
  draft: NoteDraft;
  /** True when any item has a price. */
  isPricedList: boolean;
  header: ReactElement;
  footer: ReactNode;
  ref: Ref<ChecklistHandle>;
}

/** The key of an item's row is its id. */
function listRowKeys({ content: { items } }: NoteDraftState): string[] {
  const untickedIds = items.filter(item => !item.done).map(item => item.id);
  const tickedIds = items.filter(item => item.done).map(item => item.id);
  const titleKeys = tickedIds.length > 0 ? [TICKED_TITLE_KEY] : [];
  return [...untickedIds, ADD_ROW_KEY, ...titleKeys, ...tickedIds];
}

/** Each row selects its own item, so a key press does not render the list. */
export function Checklist({
  draft,
  isPricedList,
  header,
  footer,
  ref,
}: ChecklistProps): ReactElement {
  const { t } = useTranslation();
  const rowKeys = useDraftSelector(draft, listRowKeys);
  const { actions, caret } = useChecklistEditing(draft);
  const [activeItemId, setActiveItemId] = useState<string | null>(null);
  const [pricedItem, setPricedItem] = useState<ChecklistItem | null>(null);
  const { open: openPriceSheet, props: priceSheetProps } = useDisclosure();
  useImperativeHandle(ref, () => ({ focus: actions.focusFirstItem }), [actions]);

  const handleEditPrice = useCallback(
    (item: ChecklistItem) => {
      setPricedItem(item);
      openPriceSheet();
    },
    [openPriceSheet],
  );

  function renderRow({ item: rowKey, index }: ListRenderItemInfo<string>): ReactElement {
    const followingRowCount = rowKeys.length - index - 1;
    if (rowKey === ADD_ROW_KEY) {
      return <AddItemRow isFirst={index === 0} onPress={actions.addItem} />;
    }
    if (rowKey === TICKED_TITLE_KEY) {
      return (
        <SectionTitle
          title={t('notes.ticked', { tickedCount: followingRowCount })}
          action={{ label: t('notes.untickAll'), onPress: actions.untickAll }}
          style={styles.tickedTitle}
        />
      );
    }
    return (
      <ChecklistRow
        draft={draft}
        itemId={rowKey}
        isFirst={index === 0 || rowKeys[index - 1] === TICKED_TITLE_KEY}
        isLast={followingRowCount === 0}
        isActive={rowKey === activeItemId}
        isPricedList={isPricedList}
        caretIndex={caret?.itemId === rowKey ? caret.index : null}
        actions={actions}
        onActivate={setActiveItemId}
        onEditPrice={handleEditPrice}
      />
    );
  }

  // FlashList would recycle the focused input for another item. This list keeps that row mounted.
  return (
    <>
      <VirtualizedList<string>
        data={rowKeys}
        getItemCount={keys => keys.length}
        getItem={(keys, index) => keys[index]}
        keyExtractor={rowKey => rowKey}
        renderItem={renderRow}
        windowSize={MOUNTED_SCREEN_COUNT}
        maxToRenderPerBatch={BATCH_ROW_COUNT}
        onScrollBeginDrag={actions.clearCaret}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        renderScrollComponent={scrollProps => <FormContent {...scrollProps} footer={footer} />}
      />
      {pricedItem && (
        <PriceSheet {...priceSheetProps} item={pricedItem} onSave={actions.setPrice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  tickedTitle: { marginTop: spacing.lg, marginBottom: spacing.md },
});
