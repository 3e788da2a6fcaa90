/** Conversion between text and checklist. Text has no prices, so hidden items hold them meanwhile. */
import type { ChecklistItem, NoteContent } from '../types/note';
import {
  createItem,
  formatLines,
  hasPrice,
  hasText,
  parseLines,
  setItemDone,
  splitLines,
  type ChecklistLine,
} from './checklist';
import { MAX_CHECKLIST_ITEM_COUNT } from './notes';

/** Returns the hidden item of each line. Among items with equal text, an equal tick decides. */
function matchHiddenItems(
  lines: ChecklistLine[],
  hiddenItems: ChecklistItem[],
): (ChecklistItem | undefined)[] {
  const unmatchedItems = [...hiddenItems];

  function takeItem(isMatch: (item: ChecklistItem) => boolean): ChecklistItem | undefined {
    const index = unmatchedItems.findIndex(isMatch);
    return index < 0 ? undefined : unmatchedItems.splice(index, 1)[0];
  }

  const exactMatches = lines.map(({ text, done }) =>
    takeItem(item => item.text === text && item.done === done),
  );
  return lines.map(
    ({ text }, index) => exactMatches[index] ?? takeItem(item => item.text === text),
  );
}

export function canConvertToChecklist({ body }: NoteContent): boolean {
  return splitLines(body).length <= MAX_CHECKLIST_ITEM_COUNT;
}

export function convertToChecklist(content: NoteContent): NoteContent {
  const lines = parseLines(content.body);
  const hiddenItems = matchHiddenItems(lines, content.items);
  const items = lines.map((line, index) =>
    setItemDone(hiddenItems[index] ?? createItem(line), line.done),
  );
  return {
    title: content.title,
    body: '',
    isChecklist: true,
    items: items.length > 0 ? items : [createItem()],
  };
}

export function convertToText({ title, items }: NoteContent): NoteContent {
  const hiddenItems = items.filter(hasText).map(item => ({ ...item, text: item.text.trim() }));
  return {
    title,
    body: formatLines(items),
    isChecklist: false,
    items: hiddenItems.some(hasPrice) ? hiddenItems : [],
  };
}

function listLineTexts(body: string): Set<string> {
  return new Set(parseLines(body).map(line => line.text));
}

/** One edit is a contiguous range, so it keeps the start or the end of a line that it does not replace. */
function isPartialEdit(previousText: string, text: string): boolean {
  return previousText[0] === text[0] || previousText.at(-1) === text.at(-1);
}

/** Sets the body of a text note. A hidden item follows the edits of its line. */
export function setBody(content: NoteContent, body: string): NoteContent {
  if (content.items.length === 0) {
    return { ...content, body };
  }
  const previousTexts = listLineTexts(content.body);
  const texts = listLineTexts(body);
  const removedTexts = [...previousTexts].filter(text => !texts.has(text));
  const [addedText] = [...texts].filter(text => !previousTexts.has(text));

  const items = content.items.flatMap(item => {
    if (removedTexts.length !== 1 || item.text !== removedTexts[0]) {
      return item;
    }
    if (addedText !== undefined && isPartialEdit(item.text, addedText)) {
      return { ...item, text: addedText };
    }
    // A line that is cut may be pasted again, whereas one that is erased key by key is deleted.
    return item.text.length > 1 ? item : [];
  });
  return { ...content, body, items };
}

/** Removes what only an open editor needs: blank items, and hidden items whose line is gone. */
export function toStoredContent({ title, body, isChecklist, items }: NoteContent): NoteContent {
  const storedItems = isChecklist
    ? items.filter(item => hasText(item) || hasPrice(item))
    : matchHiddenItems(parseLines(body), items).filter(item => item !== undefined);
  return { title, body, isChecklist, items: storedItems };
}
