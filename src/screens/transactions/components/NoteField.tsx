import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BareInput } from '../../../components/forms/BareInput';
import { FieldError } from '../../../components/forms/FieldError';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { MAX_TRANSACTION_NOTE_LENGTH } from '../../../domain/limits';
import { countCharacters } from '../../../domain/text';
import { sizes } from '../../../theme';
import type { TransactionDraft } from '../transactionDraft';

export const NoteField = memo(function NoteFieldView(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TransactionDraft, 'note'>({
    name: 'note',
    rules: {
      validate: note =>
        countCharacters(note.trim()) <= MAX_TRANSACTION_NOTE_LENGTH ||
        t('common.tooLong', { maximum: MAX_TRANSACTION_NOTE_LENGTH }),
    },
  });
  return (
    <>
      <Card style={styles.card}>
        <Icon name="create-outline" />
        <BareInput
          ref={field.ref}
          label={t('transactions.note')}
          placeholder={t('transactions.notePlaceholder')}
          value={field.value}
          returnKeyType="done"
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
      </Card>
      <FieldError message={fieldState.error?.message} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  input: { flex: 1, minHeight: sizes.touchTarget, fontSize: 15 },
});
