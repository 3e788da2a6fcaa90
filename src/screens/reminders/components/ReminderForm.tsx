import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Deferred } from '../../../components/Deferred';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormContent } from '../../../components/layout/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { DiscardGuard } from '../../../components/modals/DiscardGuard';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { MAX_REMINDER_TITLE_LENGTH } from '../../../domain/limits';
import { getDefaultFireTime, toReminderInput } from '../../../domain/reminders';
import { truncateText } from '../../../domain/text';
import { useSaveReminderMutation } from '../../../state/api/remindersApi';
import { spacing } from '../../../theme';
import type { Reminder, ReminderInput } from '../../../types/reminder';
import { createId } from '../../../utils/createId';
import { useReminderDeletion } from '../hooks/useReminderDeletion';
import { showResultToast } from '../resultToasts';
import { BillRow } from './BillRow';
import { LinkedNoteRow } from './LinkedNoteRow';
import { RepeatField } from './RepeatField';
import { TimeField } from './TimeField';

interface ReminderFormProps {
  stored: Reminder | null;
  prefill: { noteId?: string; title?: string };
}

function createDefaultValues({ stored, prefill }: ReminderFormProps, now: number): ReminderInput {
  if (stored) {
    return toReminderInput(stored);
  }
  return {
    id: createId(),
    title: truncateText(prefill.title ?? '', MAX_REMINDER_TITLE_LENGTH),
    fireAt: getDefaultFireTime(now),
    repeat: 'none',
    noteId: prefill.noteId ?? null,
    bill: null,
  };
}

export function ReminderForm(props: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const [saveReminder] = useSaveReminderMutation();
  const deleteReminder = useReminderDeletion();
  const [isFinished, setIsFinished] = useState(false);
  const [defaultValues] = useState(() => createDefaultValues(props, clock.getCurrentTime()));
  const form = useForm<ReminderInput>({ defaultValues });
  const isNew = props.stored === null;

  const handleSave = form.handleSubmit(async values => {
    Keyboard.dismiss();
    const { data: result } = await saveReminder(values);
    if (result === 'elapsed') {
      form.setError('fireAt', { message: t('reminders.editor.pastTime') });
    } else if (result) {
      showResultToast(result, t(`reminders.results.${result}`));
      setIsFinished(true);
    }
  });

  async function handleDelete(): Promise<void> {
    setIsFinished(await deleteReminder(defaultValues.id));
  }

  return (
    <Screen>
      <ScreenHeader
        exit="close"
        title={t(isNew ? 'reminders.editor.newTitle' : 'reminders.editor.editTitle')}
        actions={
          !isNew && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t('reminders.editor.delete')}
              onPress={handleDelete}
            />
          )
        }
      />
      <FormProvider {...form}>
        <FormContent
          footer={
            <Button
              label={t('reminders.editor.save')}
              isLoading={form.formState.isSubmitting}
              onPress={handleSave}
            />
          }
        >
          <Card style={styles.titleCard}>
            <FormTextField
              control={form.control}
              name="title"
              label={t('reminders.editor.titleLabel')}
              placeholder={t('reminders.editor.titlePlaceholder')}
              requiredMessage={t('reminders.editor.titleRequired')}
              maxCharacterCount={MAX_REMINDER_TITLE_LENGTH}
              autoFocus={defaultValues.title === ''}
            />
          </Card>
          <TimeField />
          <RepeatField />
          <Deferred isInitiallyHidden>
            <SectionTitle title={t('reminders.editor.attach')} />
            <RowGroup>
              <LinkedNoteRow />
              <BillRow />
            </RowGroup>
          </Deferred>
        </FormContent>
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleCard: { padding: spacing.md },
});
