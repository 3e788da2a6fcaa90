import { useEffect, useMemo, useRef } from 'react';
import type { HistoryPage } from '../../../database/repositories/historyPages';
import { buildHistoryItems, type HistoryItem } from '../historyItems';

/**
 * FlashList keeps its scroll position across a dropped page only when the item count changes, and
 * would otherwise skip a page of rows. So an empty item is appended when the count stays the same.
 */
export function useHistoryItems(pages: HistoryPage[] | undefined): HistoryItem[] {
  const renderedCountRef = useRef(0);
  const items = useMemo(() => {
    const nextItems = buildHistoryItems(pages ?? []);
    if (nextItems.length > 0 && nextItems.length === renderedCountRef.current) {
      nextItems.push({ kind: 'padding', key: 'padding' });
    }
    return nextItems;
  }, [pages]);

  useEffect(() => {
    renderedCountRef.current = items.length;
  }, [items]);

  return items;
}
