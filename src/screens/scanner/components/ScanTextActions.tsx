import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showSuccessToast } from '../../../components/modals/toasts';
import { createTextContent, MAX_NOTE_TITLE_LENGTH } from '../../../domain/notes';
import { truncateText } from '../../../domain/text';
import { useTextActions } from '../../../hooks/useTextActions';
import { useSaveNoteMutation } from '../../../state/api/notesApi';
import { spacing } from '../../../theme';
import { createId } from '../../../utils/createId';
import type { ScanDescription } from '../describeScan';
import { ActionTile } from './ActionTile';

interface ScanTextActionsProps {
  value: string;
  description: ScanDescription;
  onNoteSaved(): void;
}

export function ScanTextActions({
  value,
  description: { payload, name = '' },
  onNoteSaved,
}: ScanTextActionsProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const [saveNote] = useSaveNoteMutation();
  // One id per opening of the sheet, so that a double tap writes one note.
  const [noteId] = useState(createId);
  const readableText =
    payload.kind === 'wifi'
      ? [
          `${t('scanner.kinds.wifi')}: ${payload.ssid}`,
          `${t('scanner.wifi.password')}: ${payload.password || t('scanner.wifi.noPassword')}`,
        ].join('\n')
      : value;

  async function handleSaveNote(): Promise<void> {
    const title = truncateText(name, MAX_NOTE_TITLE_LENGTH);
    const content = { ...createTextContent(readableText), title };
    const { error } = await saveNote({ id: noteId, content });
    if (!error) {
      showSuccessToast(t('scanner.noteSaved'));
      onNoteSaved();
    }
  }

  return (
    <View style={styles.row}>
      <ActionTile icon="copy-outline" label={t('common.copy')} onPress={() => copyText(value)} />
      <ActionTile
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareText(readableText)}
      />
      <ActionTile
        icon="document-text-outline"
        label={t('scanner.saveAsNote')}
        onPress={handleSaveNote}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
