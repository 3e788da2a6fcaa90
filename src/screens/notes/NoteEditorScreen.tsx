import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { canConvertToChecklist, convertToChecklist } from '../../domain/noteModes';
import { createTextContent, findLengthViolation, NOTE_RETENTION_DAYS } from '../../domain/notes';
import { useLoadNoteForEditingQuery } from '../../state/api/notesApi';
import type { ScreenProps } from '../../types/navigation';
import type { NoteContent } from '../../types/note';
import { NoteEditor } from './components/NoteEditor';
import { OversizedText } from './components/OversizedText';

function createInitialContent(text: string, isChecklist: boolean): NoteContent {
  const content = createTextContent(text);
  return isChecklist && canConvertToChecklist(content) ? convertToChecklist(content) : content;
}

export function NoteEditorScreen({ navigation, route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const { noteId, initialText = '', isChecklist = false } = route.params ?? {};
  const noteQuery = useLoadNoteForEditingQuery(
    noteId === undefined ? skipToken : { id: noteId, routeKey: route.key },
  );
  const note = noteId === undefined ? null : noteQuery.currentData;

  if (findLengthViolation(createTextContent(initialText))) {
    return (
      <OversizedText
        text={initialText}
        onTruncate={text => navigation.setParams({ initialText: text })}
      />
    );
  }
  if (noteId === undefined || note?.deletedAt === null) {
    return (
      <NoteEditor
        // `navigate` changes the params of the focused editor, which then edits another note.
        key={noteId ?? initialText}
        note={note ?? null}
        initialContent={createInitialContent(initialText, isChecklist)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={note === undefined ? <></> : t('notes.body')} />
      <ScrollContent>
        {note === undefined ? (
          <QueryFallback queries={[noteQuery]} />
        ) : (
          <EmptyState
            icon="document-text-outline"
            badgeIcon="trash"
            title={t('notes.missingTitle')}
            message={t('notes.missingMessage', { dayCount: NOTE_RETENTION_DAYS })}
            action={{
              label: t('notes.trash.title'),
              icon: 'trash-outline',
              onPress: () => navigation.replace('DeletedNotes'),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
