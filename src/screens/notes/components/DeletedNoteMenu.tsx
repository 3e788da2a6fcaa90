import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/modals/Dialog';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { showSuccessToast } from '../../../components/modals/toasts';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePurgeNoteMutation, useRestoreNoteMutation } from '../../../state/api/notesApi';
import type { NoteSummary } from '../../../types/note';

export function DeletedNoteMenu({
  note,
  ...sheetProps
}: OverlayProps & { note: NoteSummary }): ReactElement {
  const { t } = useTranslation();
  const [restoreNote] = useRestoreNoteMutation();
  const [purgeNote] = usePurgeNoteMutation();
  const purgeDialog = useDisclosure();

  async function handleRestore(): Promise<void> {
    const { error } = await restoreNote(note.id);
    if (!error) {
      showSuccessToast(t('notes.restored'));
    }
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={note.title}
        actions={[
          { title: t('notes.restore'), icon: 'arrow-undo-outline', onPress: handleRestore },
          {
            title: t('notes.trash.purge'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: purgeDialog.open,
          },
        ]}
      />
      <Dialog
        {...purgeDialog.props}
        title={t('notes.trash.purgeTitle')}
        message={t('notes.trash.purgeMessage', { title: note.title })}
        confirmLabel={t('notes.trash.purge')}
        isDestructive
        onConfirm={() => purgeNote(note.id)}
      />
    </>
  );
}
