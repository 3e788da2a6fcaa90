/** The steps before and after the review. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormContent } from '../../../components/layout/FormContent';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import {
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROW_COUNT,
} from '../../../domain/csv/limits';
import { PALETTE } from '../../../domain/palette';
import type { CsvRefusal } from '../../../types/csv';
import { useCountValues } from '../hooks/useCountValues';

const SOURCES = [
  { name: 'spreadsheet', icon: 'grid', iconTint: PALETTE.green },
  { name: 'app', icon: 'phone-portrait', iconTint: PALETTE.violet },
  { name: 'bank', icon: 'card', iconTint: PALETTE.blue },
] as const;

function useLimitValues(): { megabytes: number; rowCount: string; columnCount: number } {
  const getCountValues = useCountValues();
  return {
    megabytes: MAX_CSV_MEGABYTES,
    rowCount: getCountValues(MAX_CSV_ROW_COUNT).countText,
    columnCount: MAX_CSV_COLUMN_COUNT,
  };
}

export function ImportIntro({ onChooseFile }: { onChooseFile(): void }): ReactElement {
  const { t } = useTranslation();
  const limitValues = useLimitValues();
  return (
    <FormContent
      footer={
        <Button icon="folder-open" label={t('csv.import.chooseFile')} onPress={onChooseFile} />
      }
    >
      <EmptyState
        icon="download-outline"
        badgeIcon="add"
        title={t('csv.import.introTitle')}
        message={t('csv.import.introMessage')}
      />
      <RowGroup>
        {SOURCES.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`csv.import.sources.${name}.title`)}
            subtitle={t(`csv.import.sources.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSubtle" align="center">
        {t('csv.import.limits', limitValues)}
      </Text>
    </FormContent>
  );
}

interface ImportRefusalProps {
  refusal: CsvRefusal;
  onChooseFile(): void;
}

export function ImportRefusal({ refusal, onChooseFile }: ImportRefusalProps): ReactElement {
  const { t } = useTranslation();
  const limitValues = useLimitValues();
  const { refusalCause, lineNumber } = refusal;
  return (
    <ScrollContent>
      <EmptyState
        icon="document-outline"
        badgeIcon="alert"
        title={t('csv.refusalTitle')}
        message={t(`csv.refusals.${refusalCause}`, { ...limitValues, lineNumber })}
        action={{ label: t('csv.import.chooseAnotherFile'), onPress: onChooseFile }}
      />
    </ScrollContent>
  );
}

export function ImportDone({ transactionCount }: { transactionCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCountValues = useCountValues();
  return (
    <ScrollContent>
      <EmptyState
        icon="wallet-outline"
        badgeIcon="checkmark"
        title={t('csv.import.doneTitle', getCountValues(transactionCount))}
        message={t('csv.import.doneMessage')}
        action={{
          label: t('csv.import.viewHistory'),
          onPress: () => navigation.dispatch(StackActions.replace('History')),
        }}
      />
    </ScrollContent>
  );
}
