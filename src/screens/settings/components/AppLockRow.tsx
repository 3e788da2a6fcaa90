import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { showErrorToast, showWarningToast } from '../../../components/modals/toasts';
import { Switch } from '../../../components/ui/Switch';
import { PALETTE } from '../../../domain/palette';
import { useAuthenticate } from '../../../hooks/useAuthenticate';
import { useSaveSettingsMutation } from '../../../state/api/settingsApi';
import { useSettings } from '../../../state/hooks';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { lockEnabled } = useSettings();
  const authenticate = useAuthenticate();
  const [saveSettings] = useSaveSettingsMutation();

  async function handleChange(isOn: boolean): Promise<void> {
    const result = await authenticate(t(isOn ? 'lock.enablePrompt' : 'lock.disablePrompt'));
    if (result === 'success' || (result === 'noScreenLock' && !isOn)) {
      saveSettings({ lockEnabled: isOn });
    } else if (result === 'noScreenLock') {
      showWarningToast(t('lock.screenLockRequired'));
    } else if (result === 'failed') {
      showErrorToast(t('lock.failed'));
    }
  }

  return (
    <ListRow
      icon="finger-print"
      iconTint={PALETTE.violet}
      title={t('lock.title')}
      subtitle={t('lock.subtitle')}
      trailing={<Switch label={t('lock.title')} isOn={lockEnabled} onChange={handleChange} />}
    />
  );
}
