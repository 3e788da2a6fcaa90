import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFindSplitQuery } from '../../state/api/splitsApi';
import type { ScreenProps } from '../../types/navigation';
import { createId } from '../../utils/createId';
import { SavedSplit } from './components/SavedSplit';
import { SplitEditor } from './components/SplitEditor';

/**
 * Shows the editor until a split with this screen's id is stored, whether by Save or together with
 * its expense, and the saved split from then on.
 */
export function SplitScreen({ route }: ScreenProps<'Split'>): ReactElement {
  const { t } = useTranslation();
  const [newSplitId] = useState(createId);
  const splitId = route.params?.splitId ?? newSplitId;
  const query = useFindSplitQuery(splitId);

  if (query.currentData) {
    return <SavedSplit {...query.currentData} />;
  }
  if (splitId === newSplitId) {
    return <SplitEditor splitId={splitId} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('split.title')} />
      {query.currentData === null ? (
        <MissingRecord
          icon="people-outline"
          title={t('split.deleted')}
          message={t('split.missingMessage')}
        />
      ) : (
        <QueryFallback queries={[query]} />
      )}
    </Screen>
  );
}
