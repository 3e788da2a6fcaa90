import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { findLengthViolation } from '../../../domain/notes';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';

/** Says why the draft is not saved, and what to do. */
export function SaveErrorBanner({ draft }: { draft: NoteDraft }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { content, saveStatus } = useDraftSelector(draft, state => state);

  if (saveStatus === 'failed') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('notes.saveFailed')}
        action={{ label: t('common.retry'), onPress: draft.flushChanges }}
      />
    );
  }
  const violation = saveStatus === 'tooLong' ? findLengthViolation(content) : null;
  return (
    violation && (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t(`notes.tooLong.${violation.field}`)}
        message={t('notes.shorten', {
          maximum: formatDecimal(String(violation.maxLength)),
          excess: formatDecimal(String(violation.excessLength)),
        })}
      />
    )
  );
}
