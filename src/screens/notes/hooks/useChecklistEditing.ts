import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { showWarningToast } from '../../../components/modals/toasts';
import {
  createItem,
  hasLineBreak,
  hasPrice,
  hasText,
  setItemDone,
  splitItem,
  type ItemCaret,
} from '../../../domain/checklist';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../../domain/notes';
import type { ChecklistItem } from '../../../types/note';
import { insertItem } from '../../../utils/insertItem';
import type { NoteDraft } from '../NoteDraft';
import { useItemUndo } from './useItemUndo';

export interface ChecklistActions {
  registerInput(itemId: string, input: TextInput | null): void;
  /** Called by the row that `caret` names, once it is mounted. */
  takeFocus(itemId: string): void;
  /** Keeps a row that is still unmounted, as after a long paste, from taking the focus later. */
  clearCaret(): void;
  /** Focuses the first unticked item, which it adds if there is none. */
  focusFirstItem(): void;
  addItem(): void;
  /** A line break in `text` starts a new item. */
  setText(itemId: string, text: string): void;
  setDone(itemId: string, done: boolean): void;
  setPrice(itemId: string, price: number | null): void;
  removeItem(itemId: string): void;
  removeItemWithUndo(itemId: string): void;
  untickAll(): void;
}

interface ChecklistEditing {
  /** Stable, so that rows can be memoised. */
  actions: ChecklistActions;
  /** Set from an edit that moves the caret until its row takes the focus. */
  caret: ItemCaret | null;
}

function getInitialCaret([firstItem, ...otherItems]: ChecklistItem[]): ItemCaret | null {
  return firstItem?.text === '' && otherItems.length === 0
    ? { itemId: firstItem.id, index: 0 }
    : null;
}

/** Returns the row above `item` in its section, or else the row below it. */
function findAdjacentItem(items: ChecklistItem[], item: ChecklistItem): ChecklistItem | undefined {
  const sectionItems = items.filter(({ done }) => done === item.done);
  const index = sectionItems.indexOf(item);
  return sectionItems[index - 1] ?? sectionItems[index + 1];
}

/** Edits the items of `draft`, and moves the keyboard focus with each edit. */
export function useChecklistEditing(draft: NoteDraft): ChecklistEditing {
  const { t } = useTranslation();
  const offerUndo = useItemUndo();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [caret, setCaret] = useState(() => getInitialCaret(draft.getState().content.items));

  const actions = useMemo((): ChecklistActions => {
    const getItems = (): ChecklistItem[] => draft.getState().content.items;
    const findItem = (itemId: string): ChecklistItem | undefined =>
      getItems().find(item => item.id === itemId);

    function setItems(items: ChecklistItem[], nextCaret?: ItemCaret): void {
      if (items.length > MAX_CHECKLIST_ITEM_COUNT) {
        showWarningToast(t('notes.tooManyItems', { maximum: MAX_CHECKLIST_ITEM_COUNT }));
        return;
      }
      if (draft.setContent({ ...draft.getState().content, items })) {
        setCaret(nextCaret ?? null);
      }
    }

    function replaceItem(
      itemId: string,
      getReplacement: (item: ChecklistItem) => ChecklistItem | ChecklistItem[],
      nextCaret?: ItemCaret,
    ): void {
      setItems(
        getItems().flatMap(item => (item.id === itemId ? getReplacement(item) : item)),
        nextCaret,
      );
    }

    function focusItem({ id, text }: ChecklistItem): void {
      inputs.get(id)?.focus();
      setCaret({ itemId: id, index: text.length });
    }

    function addItem(): void {
      const item = createItem();
      setItems([...getItems(), item], { itemId: item.id, index: 0 });
    }

    function removeItem(itemId: string): void {
      const item = findItem(itemId);
      const adjacentItem = item && findAdjacentItem(getItems(), item);
      replaceItem(itemId, () => []);
      if (adjacentItem && inputs.get(itemId)?.isFocused()) {
        // Unmounting the focused input closes the keyboard, so the focus moves before the render.
        focusItem(adjacentItem);
      }
    }

    function removeItemWithUndo(itemId: string): void {
      const index = getItems().findIndex(({ id }) => id === itemId);
      const item = getItems()[index];
      removeItem(itemId);
      if (item && (hasText(item) || hasPrice(item))) {
        offerUndo({
          message: t('notes.itemRemoved'),
          restoreItem: () => setItems(insertItem(getItems(), index, item)),
        });
      }
    }

    return {
      registerInput: (itemId, input) => inputs.set(itemId, input),
      takeFocus(itemId) {
        inputs.get(itemId)?.focus();
        setCaret(null);
      },
      clearCaret: () => setCaret(null),
      focusFirstItem() {
        const item = getItems().find(({ done }) => !done);
        return item ? focusItem(item) : addItem();
      },
      addItem,
      setText(itemId, text) {
        const editedItem = findItem(itemId);
        if (editedItem && hasLineBreak(text)) {
          const split = splitItem(editedItem, text);
          replaceItem(itemId, () => split.items, split.caret);
        } else {
          replaceItem(itemId, item => ({ ...item, text }));
        }
      },
      setDone: (itemId, done) => replaceItem(itemId, item => setItemDone(item, done)),
      setPrice: (itemId, price) => replaceItem(itemId, item => ({ ...item, price })),
      removeItem,
      removeItemWithUndo,
      untickAll: () => setItems(getItems().map(item => setItemDone(item, false))),
    };
  }, [draft, inputs, offerUndo, t]);

  return { actions, caret };
}
