import type { ChecklistItem, ExpenseLink, NoteContent } from '../types/note';
import { createId } from '../utils/createId';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const TICK_MARKER = /^\[([ x])\]\s+/i;

export type ChecklistLine = Pick<ChecklistItem, 'text' | 'done'>;

/** A caret position in a checklist. */
export interface ItemCaret {
  itemId: string;
  index: number;
}

interface ChecklistTotals {
  total: number;
  expensedTotal: number;
  /** Sum and ids of the ticked, priced items that are not yet saved as an expense. */
  pendingTotal: number;
  pendingItemIds: string[];
}

export function createItem(fields: Partial<ChecklistItem> = {}): ChecklistItem {
  return { id: createId(), text: '', done: false, price: null, expenseId: null, ...fields };
}

/** Returns the non-blank lines of `text`, trimmed. */
export function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(line => line.trim())
    .filter(Boolean);
}

export function parseLines(text: string): ChecklistLine[] {
  return splitLines(text).map(line => ({
    text: line.replace(TICK_MARKER, ''),
    done: TICK_MARKER.exec(line)?.[1]?.toLowerCase() === 'x',
  }));
}

export function formatMarkedLine({ text, done }: ChecklistLine): string {
  return `[${done ? 'x' : ' '}] ${text.trim()}`;
}

export function hasText(item: ChecklistLine): boolean {
  return item.text.trim() !== '';
}

/** The inverse of `parseLines`. An unticked line is marked only when its text starts like a marker. */
export function formatLines(lines: ChecklistLine[]): string {
  return lines
    .filter(hasText)
    .map(line => {
      const text = line.text.trim();
      return line.done || TICK_MARKER.test(text) ? formatMarkedLine(line) : text;
    })
    .join('\n');
}

export function setItemDone(item: ChecklistItem, done: boolean): ChecklistItem {
  return item.done === done ? item : { ...item, done, expenseId: null };
}

export function isExpensed(item: ChecklistItem): boolean {
  return item.expenseId !== null;
}

/** Sets the `expenseId` of each item in `links` that is still ticked. */
export function linkExpenses<Content extends NoteContent>(
  content: Content,
  links: ExpenseLink[],
): Content {
  const expenseIds = new Map(links.map(link => [link.itemId, link.expenseId]));
  const items = content.items.map(item => {
    const expenseId = expenseIds.get(item.id);
    return item.done && expenseId !== undefined ? { ...item, expenseId } : item;
  });
  return { ...content, items };
}

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/**
 * Returns the items that replace `item` once Return or a paste has put line breaks in its `text`.
 * The caret goes after the line break for Return, and to the end of the last line for a paste.
 */
export function splitItem(
  item: ChecklistItem,
  text: string,
): { items: ChecklistItem[]; caret: ItemCaret } {
  const [head = '', tail = '', ...otherLines] = text.split(LINE_BREAK);
  const isReturn = otherLines.length === 0 && (tail === '' || head + tail === item.text);
  if (isReturn && head === '' && tail !== '') {
    return { items: [createItem(), item], caret: { itemId: item.id, index: 0 } };
  }
  if (isReturn) {
    const nextItem = createItem({ text: tail.trim() });
    return {
      items: [{ ...item, text: head.trim() }, nextItem],
      caret: { itemId: nextItem.id, index: 0 },
    };
  }

  const lines = parseLines(text);
  const ownIndex = Math.max(
    lines.findIndex(line => line.text === item.text.trim()),
    0,
  );
  const items = lines.map((line, index) =>
    index === ownIndex ? { ...item, ...line, done: item.done || line.done } : createItem(line),
  );
  const lastItem = items.pop() ?? { ...item, text: '' };
  return {
    items: [...items, lastItem],
    caret: { itemId: lastItem.id, index: lastItem.text.length },
  };
}

function sumPrices(items: ChecklistItem[]): number {
  return items.reduce((total, item) => total + (item.price ?? 0), 0);
}

export function hasPrice(item: ChecklistItem): boolean {
  return item.price !== null;
}

export function calculateChecklistTotals(items: ChecklistItem[]): ChecklistTotals {
  const pendingItems = items.filter(item => item.done && !isExpensed(item) && hasPrice(item));
  return {
    total: sumPrices(items),
    expensedTotal: sumPrices(items.filter(isExpensed)),
    pendingTotal: sumPrices(pendingItems),
    pendingItemIds: pendingItems.map(item => item.id),
  };
}
