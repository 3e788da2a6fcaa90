import type { ScreenRegistry } from '../../types/navigation';

export interface NotesParamList {
  NoteEditor: { noteId?: string; initialText?: string; isChecklist?: boolean } | undefined;
  DeletedNotes: undefined;
}

export const notesScreens: ScreenRegistry<NotesParamList> = {};
