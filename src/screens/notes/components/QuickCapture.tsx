import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BareInput } from '../../../components/forms/BareInput';
import { FieldError } from '../../../components/forms/FieldError';
import { showSuccessToast } from '../../../components/modals/toasts';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { createTextContent, findLengthViolation, isNoteEmpty } from '../../../domain/notes';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useSaveNoteMutation } from '../../../state/api/notesApi';
import { fonts, sizes, spacing } from '../../../theme';
import { createId } from '../../../utils/createId';
import { useLeaveListener } from '../hooks/useLeaveListener';

/** Saves its text as a note on Return, and also when the user leaves the tab or the app. */
export function QuickCapture({ isHidden }: { isHidden: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const navigation = useNavigation();
  const [saveNote] = useSaveNoteMutation();
  const [text, setRenderedText] = useState('');
  const textRef = useRef('');
  const isSavingRef = useRef(false);
  const violation = findLengthViolation(createTextContent(text));

  const setText = useCallback((nextText: string) => {
    textRef.current = nextText;
    setRenderedText(nextText);
  }, []);

  const saveText = useCallback(async () => {
    const content = createTextContent(textRef.current.trim());
    if (isSavingRef.current || isNoteEmpty(content) || findLengthViolation(content)) {
      return;
    }
    isSavingRef.current = true;
    const { error } = await saveNote({ id: createId(), content });
    isSavingRef.current = false;
    if (!error) {
      // Keeps what was typed during the write.
      setText(textRef.current.replace(content.body, '').trimStart());
      showSuccessToast(t('notes.captured'));
    }
  }, [saveNote, setText, t]);

  useLeaveListener(saveText);

  function handleNewChecklist(): void {
    const initialText = textRef.current;
    // The editor refuses text past the limit, so the field keeps the only copy.
    if (!violation) {
      setText('');
    }
    navigation.navigate('NoteEditor', { initialText, isChecklist: true });
  }

  if (isHidden) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <Icon name="flash-outline" color="primary" />
        <BareInput
          label={t('notes.quickCapture')}
          placeholder={t('notes.quickCapturePlaceholder')}
          value={text}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={saveText}
          style={styles.input}
        />
        {text.trim() !== '' && (
          <IconButton
            icon="arrow-up-circle"
            color="primary"
            label={t('notes.save')}
            onPress={saveText}
          />
        )}
        <IconButton
          icon="checkbox-outline"
          label={t('notes.newChecklist')}
          onPress={handleNewChecklist}
        />
      </Card>
      {violation && (
        <FieldError
          message={t('common.tooLong', { maximum: formatDecimal(String(violation.maxLength)) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingRight: 6,
  },
  input: {
    flex: 1,
    minHeight: sizes.button + spacing.xs,
    marginLeft: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
});
