import {
  findNote,
  listDeletedNotePage,
  listExpenseLinks,
  listNotePage,
  purgeDeletedNotes,
  purgeNote,
  setNoteDeletedAt,
  upsertNote,
  type DeletedNoteCursor,
  type NoteCursor,
} from '../../database/repositories/notes';
import {
  findNoteForEditing,
  revertAndDeleteNote,
  saveNoteChanges,
  type NoteChanges,
} from '../../services/notes';
import type {
  DeletedNoteSummary,
  ExpenseLink,
  Note,
  NoteContent,
  NoteSummary,
} from '../../types/note';
import { baseApi, createQueryFn } from './baseApi';

const PAGE_SIZE = 30;

function getNextPageParam<Row>(lastPage: Row[]): Row | undefined {
  return lastPage[PAGE_SIZE - 1];
}

export const notesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The argument is the search query; an empty one lists every note. */
    listNotes: build.infiniteQuery<NoteSummary[], string, NoteCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        listNotePage(database, queryArg, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Note'],
    }),
    listDeletedNotes: build.infiniteQuery<DeletedNoteSummary[], void, DeletedNoteCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam },
      queryFn: createQueryFn(({ database }, { pageParam }) =>
        listDeletedNotePage(database, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Note'],
    }),
    findNote: build.query<Note | null, string>({
      queryFn: createQueryFn(({ database }, id) => findNote(database, id)),
      providesTags: ['Note'],
    }),
    // `routeKey` gives each editor a read of its own: one that started from a cached note would save stale text.
    loadNoteForEditing: build.query<Note | null, { id: string; routeKey: string }>({
      queryFn: createQueryFn((adapters, { id }) => findNoteForEditing(adapters, id)),
      keepUnusedDataFor: 0,
    }),
    listExpenseLinks: build.query<ExpenseLink[], string>({
      queryFn: createQueryFn(({ database }, noteId) => listExpenseLinks(database, noteId)),
    }),
    saveNote: build.mutation<void, { id: string; content: NoteContent }>({
      queryFn: createQueryFn(({ database, clock }, { id, content }) =>
        upsertNote(database, id, content, clock.getCurrentTime()),
      ),
      invalidatesTags: ['Note'],
    }),
    // No tags: the editor invalidates when it is left, so that an autosave reloads no list.
    saveNoteChanges: build.mutation<ExpenseLink[], NoteChanges>({
      queryFn: createQueryFn(saveNoteChanges),
    }),
    deleteNote: build.mutation<void, string>({
      queryFn: createQueryFn(({ database, clock }, id) =>
        setNoteDeletedAt(database, id, clock.getCurrentTime()),
      ),
      invalidatesTags: ['Note'],
    }),
    revertAndDeleteNote: build.mutation<void, Note>({
      queryFn: createQueryFn(revertAndDeleteNote),
      invalidatesTags: ['Note'],
    }),
    restoreNote: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, id) => setNoteDeletedAt(database, id, null)),
      invalidatesTags: ['Note'],
    }),
    // Purging a note unlinks its reminders.
    purgeNote: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, id) => purgeNote(database, id)),
      invalidatesTags: ['Note', 'Reminder'],
    }),
    purgeDeletedNotes: build.mutation<number, void>({
      queryFn: createQueryFn(({ database }) => purgeDeletedNotes(database)),
      invalidatesTags: ['Note', 'Reminder'],
    }),
  }),
});

export const {
  useListNotesInfiniteQuery,
  useListDeletedNotesInfiniteQuery,
  useFindNoteQuery,
  useLoadNoteForEditingQuery,
  useSaveNoteMutation,
  useDeleteNoteMutation,
  useRestoreNoteMutation,
  usePurgeNoteMutation,
  usePurgeDeletedNotesMutation,
} = notesApi;
