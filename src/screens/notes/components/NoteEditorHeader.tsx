import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { MenuSheet, type MenuAction } from '../../../components/modals/MenuSheet';
import { showWarningToast } from '../../../components/modals/toasts';
import { IconButton } from '../../../components/ui/IconButton';
import { MAX_REMINDER_TITLE_LENGTH } from '../../../domain/limits';
import { formatSharedNote, getNoteTitle, isNoteEmpty } from '../../../domain/notes';
import { truncateText } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTextActions } from '../../../hooks/useTextActions';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';
import { SaveErrorBanner } from './SaveErrorBanner';
import { SaveIndicator } from './SaveIndicator';

interface NoteEditorHeaderProps {
  draft: NoteDraft;
  onDelete(): void;
}

export function NoteEditorHeader({ draft, onDelete }: NoteEditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { copyText, shareText } = useTextActions();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const isPinned = useDraftSelector(draft, state => state.isPinned);
  const isEmpty = useDraftSelector(draft, state => isNoteEmpty(state.content));
  const formatText = (): string => formatSharedNote(draft.getState().content, formatMoney);

  async function handleAddReminder(): Promise<void> {
    if (isEmpty) {
      showWarningToast(t('notes.writeFirst'));
    } else if ((await draft.flushChanges()) === 'saved') {
      const title = truncateText(getNoteTitle(draft.getState().content), MAX_REMINDER_TITLE_LENGTH);
      navigation.navigate('ReminderEditor', { noteId: draft.id, title });
    }
  }

  const textActions: MenuAction[] = [
    {
      title: t('notes.shareAsText'),
      icon: 'share-social-outline',
      onPress: () => shareText(formatText()),
    },
    { title: t('notes.copyText'), icon: 'copy-outline', onPress: () => copyText(formatText()) },
  ];

  return (
    <>
      <ScreenHeader
        title={<SaveIndicator draft={draft} />}
        actions={
          <>
            <IconButton
              variant="header"
              icon={isPinned ? 'bookmark' : 'bookmark-outline'}
              label={t(isPinned ? 'notes.unpin' : 'notes.pin')}
              onPress={() => draft.setPinned(!isPinned)}
            />
            <IconButton
              variant="header"
              icon="alarm-outline"
              label={t('app.primaryActions.Reminders')}
              onPress={handleAddReminder}
            />
            <IconButton
              variant="header"
              icon="ellipsis-horizontal"
              label={t('common.moreOptions')}
              onPress={menu.open}
            />
          </>
        }
      >
        <SaveErrorBanner draft={draft} />
      </ScreenHeader>
      <MenuSheet
        {...menu.props}
        title={t('notes.options')}
        actions={[
          ...(isEmpty ? [] : textActions),
          {
            title: t('notes.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
    </>
  );
}
