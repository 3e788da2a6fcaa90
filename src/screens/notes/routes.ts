import type { ScreenRegistry } from '../../types/navigation';
import { DeletedNotesScreen } from './DeletedNotesScreen';
import { NoteEditorScreen } from './NoteEditorScreen';

export interface NotesParamList {
  NoteEditor: { noteId?: string; initialText?: string; isChecklist?: boolean } | undefined;
  DeletedNotes: undefined;
}

export const notesScreens: ScreenRegistry<NotesParamList> = {
  NoteEditor: () => NoteEditorScreen,
  DeletedNotes: () => DeletedNotesScreen,
};
