import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrapRow } from '../../../components/layout/WrapRow';
import { showWarningToast } from '../../../components/modals/toasts';
import { Chip } from '../../../components/ui/Chip';
import {
  canConvertToChecklist,
  convertToChecklist,
  convertToText,
} from '../../../domain/noteModes';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../../domain/notes';
import { useNoteReminders } from '../../reminders/hooks/useNoteReminders';
import type { NoteDraft } from '../NoteDraft';

interface NoteChipsProps {
  draft: NoteDraft;
  isChecklist: boolean;
}

export function NoteChips({ draft, isChecklist }: NoteChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminder = useNoteReminders().get(draft.id);
  const schedule = [reminder?.timeLabel, reminder?.repeatLabel].filter(Boolean).join(' · ');

  function handleToggleChecklist(): void {
    const { content } = draft.getState();
    if (content.isChecklist) {
      draft.setContent(convertToText(content));
    } else if (canConvertToChecklist(content)) {
      draft.setContent(convertToChecklist(content));
    } else {
      showWarningToast(t('notes.tooManyLines', { maximum: MAX_CHECKLIST_ITEM_COUNT }));
    }
  }

  return (
    <WrapRow>
      <Chip
        role="checkbox"
        icon={isChecklist ? 'checkbox' : 'checkbox-outline'}
        label={t('notes.checklist')}
        isSelected={isChecklist}
        onPress={handleToggleChecklist}
      />
      {reminder && (
        <Chip
          icon="alarm-outline"
          label={schedule}
          accessibilityLabel={t('notes.reminder', { schedule })}
          onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.reminderId })}
        />
      )}
    </WrapRow>
  );
}
