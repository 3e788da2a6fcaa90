import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Text } from '../../components/ui/Text';
import { APP_VERSION } from '../../domain/appVersion';
import { PALETTE } from '../../domain/palette';
import { useLastBackupLabel } from '../backup/hooks/useLastBackupLabel';
import { AppearanceRow } from './components/AppearanceRow';
import { AppLockRow } from './components/AppLockRow';
import { CurrencyRow } from './components/CurrencyRow';
import { LanguageRow } from './components/LanguageRow';
import { LinkRow } from './components/LinkRow';
import { MonthStartRow } from './components/MonthStartRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <SectionTitle title={t('settings.general')} />
        <RowGroup>
          <LanguageRow />
          <CurrencyRow />
          <MonthStartRow />
          <AppearanceRow />
          <LinkRow
            routeName="NotificationStatus"
            icon="notifications"
            iconTint={PALETTE.amber}
            title={t('settings.notifications')}
          />
        </RowGroup>
        <SectionTitle title={t('settings.privacy')} />
        <RowGroup>
          <AppLockRow />
        </RowGroup>
        <SectionTitle title={t('settings.data')} />
        <RowGroup>
          <LinkRow
            routeName="Backup"
            icon="archive"
            iconTint={PALETTE.cyan}
            title={t('backup.title')}
            subtitle={lastBackupLabel}
          />
          <LinkRow
            routeName="Restore"
            icon="refresh"
            iconTint={PALETTE.cyan}
            title={t('backup.restore.title')}
          />
          <LinkRow routeName="CsvExport" icon="share" title={t('settings.exportCsv')} value="CSV" />
          <LinkRow
            routeName="CsvImport"
            icon="download"
            title={t('settings.importCsv')}
            value="CSV"
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            routeName="About"
            icon="information-circle"
            iconTint={PALETTE.blue}
            title={t('about.title')}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            routeName="Erase"
            icon="trash"
            iconTint={PALETTE.red}
            title={t('backup.erase.title')}
            titleColor="danger"
          />
        </RowGroup>
        <Text variant="caption" color="textSubtle" align="center">
          {t('settings.footer', { version: APP_VERSION })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
