import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FormContent } from '../../../components/layout/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { hasPrice } from '../../../domain/checklist';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import type { Note, NoteContent } from '../../../types/note';
import { useDeletionToast } from '../hooks/useDeletionToast';
import { useDraftSelector, useNoteDraft } from '../hooks/useNoteDraft';
import { Checklist, type ChecklistHandle } from './Checklist';
import { ChecklistFooter } from './ChecklistFooter';
import { NoteChips } from './NoteChips';
import { NoteEditorHeader } from './NoteEditorHeader';
import { NoteExitGuard } from './NoteExitGuard';
import { BodyField, TitleField } from './NoteFields';

interface NoteEditorProps {
  /** The note as it was when opened, or null for a new one. */
  note: Note | null;
  /** The unsaved content that a new note starts with. */
  initialContent: NoteContent;
}

/** Each part selects its own slice of the draft, so a key press renders only the field that changed. */
export function NoteEditor({ note, initialContent }: NoteEditorProps): ReactElement {
  const draft = useNoteDraft(note, initialContent);
  const showDeletionToast = useDeletionToast();
  const bodyRef = useRef<TextInput>(null);
  const checklistRef = useRef<ChecklistHandle>(null);
  const isChecklist = useDraftSelector(draft, state => state.content.isChecklist);
  const hasPrices = useDraftSelector(draft, state => state.content.items.some(hasPrice));
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // On a small phone the footer and the keyboard together would cover the focused row.
  const hasFooter = isChecklist && hasPrices && !(isShortWindow && isKeyboardVisible);

  async function handleDelete(): Promise<void> {
    if ((await draft.deleteNote(note)) === 'deleted') {
      showDeletionToast(draft.id);
    }
  }

  const titleAndChips = (
    <>
      <TitleField
        draft={draft}
        onSubmit={() => (isChecklist ? checklistRef : bodyRef).current?.focus()}
      />
      <NoteChips draft={draft} isChecklist={isChecklist} />
    </>
  );

  return (
    <Screen>
      <NoteEditorHeader draft={draft} onDelete={handleDelete} />
      {isChecklist ? (
        <Checklist
          ref={checklistRef}
          draft={draft}
          isPricedList={hasPrices}
          header={titleAndChips}
          footer={hasFooter && <ChecklistFooter draft={draft} />}
        />
      ) : (
        <FormContent>
          {titleAndChips}
          <BodyField ref={bodyRef} draft={draft} />
        </FormContent>
      )}
      <NoteExitGuard draft={draft} onLeaveEmpty={handleDelete} />
    </Screen>
  );
}
