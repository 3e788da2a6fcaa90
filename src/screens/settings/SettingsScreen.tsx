import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { AppearanceRow } from './components/AppearanceRow';
import { CurrencyRow } from './components/CurrencyRow';
import { LanguageRow } from './components/LanguageRow';
import { MonthStartRow } from './components/MonthStartRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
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
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
