import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useLoadReminderForEditingQuery } from '../../state/api/remindersApi';
import type { ScreenProps } from '../../types/navigation';
import { ReminderForm } from './components/ReminderForm';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const { t } = useTranslation();
  const { reminderId, ...prefill } = route.params ?? {};
  const storedQuery = useLoadReminderForEditingQuery(
    reminderId === undefined ? skipToken : { id: reminderId, routeKey: route.key },
  );
  const stored = storedQuery.currentData;

  if (stored || reminderId === undefined) {
    return <ReminderForm stored={stored ?? null} prefill={prefill} />;
  }
  return (
    <Screen>
      <ScreenHeader exit="close" title={t('reminders.editor.editTitle')} />
      {stored === null ? (
        <MissingRecord
          icon="alarm-outline"
          title={t('reminders.deleted')}
          message={t('reminders.missingMessage')}
        />
      ) : (
        <QueryFallback queries={[storedQuery]} />
      )}
    </Screen>
  );
}
