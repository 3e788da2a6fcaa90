import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/ui/EmptyState';
import { MAX_NOTE_LENGTH } from '../../../domain/notes';
import { countCharacters, truncateText } from '../../../domain/text';
import { useFormatter } from '../../../i18n/FormatterContext';

interface OversizedTextProps {
  text: string;
  onTruncate(truncatedText: string): void;
}

/** Replaces the editor when a new note would start past the length limit, as shared text can. */
export function OversizedText({ text, onTruncate }: OversizedTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  return (
    <Screen>
      <ScreenHeader title={t('notes.body')} />
      <ScrollContent>
        <EmptyState
          icon="document-text-outline"
          badgeIcon="alert"
          title={t('notes.oversized.title')}
          message={t('notes.oversized.message', {
            length: formatDecimal(String(countCharacters(text))),
            maximum: formatDecimal(String(MAX_NOTE_LENGTH)),
          })}
          action={{
            label: t('notes.oversized.truncate'),
            icon: 'cut-outline',
            onPress: () => onTruncate(truncateText(text, MAX_NOTE_LENGTH)),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
