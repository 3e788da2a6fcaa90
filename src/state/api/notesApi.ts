import { findNote, upsertNote } from '../../database/repositories/notes';
import type { Note, NoteContent } from '../../types/note';
import { baseApi, createQueryFn } from './baseApi';

export const notesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    findNote: build.query<Note | null, string>({
      queryFn: createQueryFn(({ database }, id) => findNote(database, id)),
      providesTags: ['Note'],
    }),
    saveNote: build.mutation<void, { id: string; content: NoteContent }>({
      queryFn: createQueryFn(({ database, clock }, { id, content }) =>
        upsertNote(database, id, content, clock.getCurrentTime()),
      ),
      invalidatesTags: ['Note'],
    }),
  }),
});

export const { useFindNoteQuery, useSaveNoteMutation } = notesApi;
