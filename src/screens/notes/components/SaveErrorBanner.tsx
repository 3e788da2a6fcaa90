import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';

export function SaveErrorBanner({ draft }: { draft: NoteDraft }): ReactElement | null {
  const { t } = useTranslation();
  const hasFailed = useDraftSelector(draft, state => state.saveStatus === 'failed');
  if (!hasFailed) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('notes.saveFailed')}
      action={{ label: t('common.retry'), onPress: draft.flushChanges }}
    />
  );
}
