import { useFocusEffect } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { hasPrice } from '../../../domain/checklist';
import { useAppDispatch } from '../../../state/hooks';
import type { AppDispatch } from '../../../state/store';
import type { Note, NoteContent } from '../../../types/note';
import { createNoteDraft } from '../createNoteDraft';
import type { NoteDraft, NoteDraftState } from '../NoteDraft';
import { useLeaveListener } from './useLeaveListener';
import { useLengthWarning } from './useLengthWarning';

/** The draft of each mounted editor, by the store that it writes to. */
const openDraftsByStore = new WeakMap<AppDispatch, NoteDraft[]>();

/**
 * Returns the draft of `note`, or of a new note. A notification can open a note that is already
 * open; the two editors then share one draft, so that neither overwrites the other.
 */
export function useNoteDraft(note: Note | null, initialContent: NoteContent): NoteDraft {
  const dispatch = useAppDispatch();
  const showLengthWarning = useLengthWarning();
  const [draft] = useState(
    () =>
      openDraftsByStore
        .get(dispatch)
        ?.find(({ id, getState }) => id === note?.id && getState().saveStatus !== 'deleted') ??
      createNoteDraft(dispatch, note, initialContent, showLengthWarning),
  );

  useEffect(() => {
    const openDrafts = openDraftsByStore.get(dispatch) ?? [];
    openDraftsByStore.set(dispatch, openDrafts);
    openDrafts.push(draft);
    return () => {
      openDrafts.splice(openDrafts.indexOf(draft), 1);
    };
  }, [dispatch, draft]);

  useFocusEffect(
    useCallback(() => {
      const { content, saveStatus } = draft.getState();
      if (saveStatus === 'pending') {
        draft.scheduleSave();
      }
      if (content.items.some(hasPrice)) {
        draft.refreshExpensedItems();
      }
    }, [draft]),
  );

  useLeaveListener(draft.flushChanges);

  return draft;
}

/** Selects part of a draft. A result that is shallowly equal to the previous one causes no render. */
export function useDraftSelector<Value>(
  draft: NoteDraft,
  selector: (state: NoteDraftState) => Value,
): Value {
  const [getStableValue] = useState(() => lruMemoize((value: Value) => value, shallowEqual));
  return useSyncExternalStore(draft.subscribe, () => getStableValue(selector(draft.getState())));
}
