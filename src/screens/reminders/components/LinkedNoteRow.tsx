import { skipToken } from '@reduxjs/toolkit/query/react';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { SheetFrame } from '../../../components/modals/SheetFrame';
import { getNoteTitle } from '../../../domain/notes';
import { PALETTE } from '../../../domain/palette';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFindNoteQuery } from '../../../state/api/notesApi';
import type { ReminderInput } from '../../../types/reminder';
import { NotePicker } from './NotePicker';

export const LinkedNoteRow = memo(function LinkedNoteRowView(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field } = useController<ReminderInput, 'noteId'>({ name: 'noteId' });
  const { currentData, isFetching } = useFindNoteQuery(field.value ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });
  // The link to a note in Recently deleted is hidden but kept, so that restoring the note restores it.
  const note = currentData?.deletedAt === null ? currentData : null;

  function handleSelect(noteId: string | null): void {
    sheet.props.onClose();
    field.onChange(noteId);
  }

  return (
    <>
      <ListRow
        icon="document-text"
        iconTint={PALETTE.amber}
        title={t('reminders.note.title')}
        subtitle={note ? getNoteTitle(note) || t('reminders.note.untitled') : undefined}
        value={note || isFetching ? undefined : t('reminders.editor.none')}
        hasChevron
        onPress={sheet.open}
      />
      <SheetFrame {...sheet.props} title={t('reminders.note.pick')}>
        <NotePicker selectedId={note?.id ?? null} onSelect={handleSelect} />
      </SheetFrame>
    </>
  );
});
