import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { TextField } from '../../components/forms/TextField';
import { FormContent } from '../../components/layout/FormContent';
import { ProgressState } from '../../components/layout/ProgressState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { showSuccessToast } from '../../components/modals/toasts';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useLongTask } from '../../hooks/useLongTask';
import { eraseAllData } from '../../services/backup/eraseAllData';
import { useAppStore } from '../../state/hooks';
import { reloadAllQueries } from '../../state/reloadAllQueries';
import { resetPersistedState } from '../../state/rootReducer';
import type { ScreenProps } from '../../types/navigation';
import type { ProgressListener } from '../../types/progress';
import { BackupFirstRow } from './components/BackupFirstRow';
import { RecordCountCard } from './components/RecordCountCard';

export function EraseScreen({ navigation }: ScreenProps<'Erase'>): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const store = useAppStore();
  const { percent, runTask } = useLongTask();
  const word = t('backup.erase.word');
  const { control, handleSubmit } = useForm({ defaultValues: { confirmation: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'confirmation',
    rules: {
      validate: text => text.trim().toUpperCase() === word || t('backup.erase.mismatch', { word }),
    },
  });

  async function resetApp(onProgress: ProgressListener): Promise<void> {
    await eraseAllData(adapters, onProgress);
    store.dispatch(resetPersistedState());
    await store.persistor.flush();
    await reloadAllQueries(store.dispatch);
  }

  async function handleErase(): Promise<void> {
    if (await runTask(resetApp, t('backup.erase.error'))) {
      // A new route remounts the tabs, which drops their search text and scroll positions.
      navigation.reset({ routes: [{ name: 'Home' }] });
      // This `t` is still bound to the language that was just erased.
      showSuccessToast(t('backup.erase.done', { lng: adapters.locale.getDeviceLanguage() }));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.erase.title')} />
      {percent === null ? (
        <FormContent
          footer={
            <>
              <TextField
                ref={field.ref}
                label={t('backup.erase.confirmation', { word })}
                value={field.value}
                errorMessage={fieldState.error?.message}
                autoCapitalize="characters"
                autoCorrect={false}
                onChangeText={field.onChange}
              />
              <Button
                variant="danger"
                icon="trash-outline"
                label={t('backup.erase.action')}
                onPress={handleSubmit(handleErase)}
              />
            </>
          }
        >
          <Banner
            tone="danger"
            icon="warning"
            title={t('backup.erase.warningTitle')}
            message={t('backup.erase.warningMessage')}
          />
          <BackupFirstRow />
          <RecordCountCard title={t('backup.erase.contents')} />
        </FormContent>
      ) : (
        <ProgressState
          icon="trash-outline"
          title={t('backup.erase.progress')}
          message={t('common.keepOpen')}
          percent={percent}
        />
      )}
    </Screen>
  );
}
