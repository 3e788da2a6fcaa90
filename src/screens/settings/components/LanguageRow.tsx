import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/forms/OptionRow';
import { PALETTE } from '../../../domain/palette';
import { useSaveSettingsMutation } from '../../../state/api/settingsApi';
import { useSettings } from '../../../state/hooks';
import { LANGUAGES } from '../../../types/settings';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const [saveSettings] = useSaveSettingsMutation();
  return (
    <OptionRow
      icon="language"
      iconTint={PALETTE.blue}
      title={t('settings.language')}
      options={LANGUAGES.map(value => ({ value, title: t(`settings.languages.${value}`) }))}
      selectedValue={settings.language}
      onSelect={language => saveSettings({ language })}
    />
  );
}
