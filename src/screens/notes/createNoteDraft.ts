import debounce from 'lodash-es/debounce';
import { isExpensed, linkExpenses } from '../../domain/checklist';
import { toStoredContent } from '../../domain/noteModes';
import {
  createTextContent,
  findLengthViolation,
  isNoteEmpty,
  type LengthViolation,
} from '../../domain/notes';
import { notesApi } from '../../state/api/notesApi';
import type { AppDispatch } from '../../state/store';
import type { ExpenseLink, Note, NoteContent } from '../../types/note';
import { createEmitter } from '../../utils/createEmitter';
import { createId } from '../../utils/createId';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { DeletionOutcome, NoteDraft, NoteDraftState, SaveStatus } from './NoteDraft';

const AUTOSAVE_DELAY_MS = 800;
const AUTOSAVE_MAX_DELAY_MS = 2000;

/** Keeps a mutation's result out of the store, where no hook would remove it. */
const UNTRACKED = { track: false };

type NoteVersion = Pick<NoteDraftState, 'content' | 'isPinned'>;

const BLANK_VERSION: NoteVersion = { content: createTextContent(''), isPinned: false };

/** Creates the draft of `note`, or of a new note that starts with `initialContent`. */
export function createNoteDraft(
  dispatch: AppDispatch,
  note: Note | null,
  initialContent: NoteContent,
  onLengthViolation: (violation: LengthViolation) => void,
): NoteDraft {
  const { endpoints, util } = notesApi;
  const id = note?.id ?? createId();
  const emitter = createEmitter<void>();
  const newExpenseLinks: ExpenseLink[] = [];
  let stored = note && { content: toStoredContent(note), isPinned: note.pinned };
  let state: NoteDraftState = {
    ...(stored ?? { content: initialContent, isPinned: false }),
    saveStatus: stored ? 'saved' : getUnsavedStatus(initialContent),
  };
  let editCount = 0;
  let isCacheStale = false;

  // One database task runs at a time, so that each starts from the result of the previous one.
  const enqueueTask = createTaskQueue();
  const scheduleSave = debounce(() => enqueueTask(saveChanges), AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  function setState(changes: Partial<NoteDraftState>): void {
    state = { ...state, ...changes };
    emitter.emit();
  }

  function getUnsavedStatus(content: NoteContent): SaveStatus {
    if (isNoteEmpty(content)) {
      return stored ? 'emptied' : 'blank';
    }
    return 'pending';
  }

  function applyEdit(changes: Partial<NoteVersion>): void {
    if (state.saveStatus !== 'deleted') {
      editCount += 1;
      setState({ ...changes, saveStatus: getUnsavedStatus(changes.content ?? state.content) });
      scheduleSave();
    }
  }

  function setContent(content: NoteContent): boolean {
    const violation = findLengthViolation(content);
    if (violation) {
      onLengthViolation(violation);
      return false;
    }
    applyEdit({ content });
    return true;
  }

  function listKnownExpensedItemIds(): string[] {
    return (stored?.content.items ?? []).filter(isExpensed).map(item => item.id);
  }

  function applyExpenseLinks(links: ExpenseLink[]): void {
    if (stored && links.length > 0) {
      newExpenseLinks.push(...links);
      stored = { ...stored, content: linkExpenses(stored.content, links) };
      setState({ content: linkExpenses(state.content, links) });
    }
  }

  async function refreshExpensedItems(): Promise<void> {
    const { data: links = [], isError } = await dispatch(
      endpoints.listExpenseLinks.initiate(id, { subscribe: false, forceRefetch: true }),
    );
    // A failed read returns the cached result of an earlier one.
    if (!isError) {
      const knownItemIds = listKnownExpensedItemIds();
      applyExpenseLinks(links.filter(link => !knownItemIds.includes(link.itemId)));
    }
  }

  async function writeVersion({ content, isPinned }: NoteVersion): Promise<boolean> {
    const hasContentChanged = JSON.stringify(content) !== JSON.stringify(stored?.content);
    if (!hasContentChanged && isPinned === stored?.isPinned) {
      return true;
    }
    const changes = {
      id,
      pinned: isPinned,
      content: hasContentChanged ? content : null,
      knownExpensedItemIds: listKnownExpensedItemIds(),
    };
    const { data } = await dispatch(endpoints.saveNoteChanges.initiate(changes, UNTRACKED));
    if (data) {
      stored = { content, isPinned };
      isCacheStale = true;
      applyExpenseLinks(data);
    }
    return data !== undefined;
  }

  async function saveChanges(): Promise<void> {
    const { content, isPinned, saveStatus } = state;
    if (saveStatus === 'pending' || saveStatus === 'failed') {
      const savedEditCount = editCount;
      const isSaved = await writeVersion({ content: toStoredContent(content), isPinned });
      if (editCount === savedEditCount) {
        setState({ saveStatus: isSaved ? 'saved' : 'failed' });
      }
    }
  }

  async function flushChanges(): Promise<SaveStatus> {
    do {
      scheduleSave.cancel();
      await saveChanges();
    } while (state.saveStatus === 'pending');
    if (isCacheStale) {
      isCacheStale = false;
      dispatch(util.invalidateTags(['Note']));
    }
    return state.saveStatus;
  }

  async function deleteStoredNote(openedNote: Note | null): Promise<DeletionOutcome> {
    const saveStatus = await flushChanges();
    if (saveStatus === 'failed') {
      return 'failed';
    }
    if (stored === null || saveStatus === 'deleted') {
      return 'discarded';
    }
    if (saveStatus !== 'emptied') {
      const { error } = await dispatch(endpoints.deleteNote.initiate(id, UNTRACKED));
      return error ? 'failed' : 'deleted';
    }
    if (openedNote) {
      const version = linkExpenses(openedNote, newExpenseLinks);
      const { error } = await dispatch(endpoints.revertAndDeleteNote.initiate(version, UNTRACKED));
      return error ? 'failed' : 'deleted';
    }
    const { error } = await dispatch(endpoints.purgeNote.initiate(id, UNTRACKED));
    return error ? 'failed' : 'discarded';
  }

  return {
    id,
    getState: () => state,
    subscribe: emitter.subscribe,
    setContent,
    setPinned: isPinned => applyEdit({ isPinned }),
    scheduleSave,
    flushChanges: () => enqueueTask(flushChanges),
    refreshExpensedItems: () => enqueueTask(refreshExpensedItems),
    discardChanges: () =>
      setState({ ...(stored ?? BLANK_VERSION), saveStatus: stored ? 'saved' : 'blank' }),
    deleteNote: openedNote =>
      enqueueTask(async () => {
        const outcome = await deleteStoredNote(openedNote);
        if (outcome !== 'failed') {
          setState({ saveStatus: 'deleted' });
        }
        return outcome;
      }),
  };
}
