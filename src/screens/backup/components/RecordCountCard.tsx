import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useCountRecordsQuery } from '../../../state/api/backupApi';
import { spacing } from '../../../theme';
import { COUNTED_TABLE_NAMES } from '../../../types/backup';
import { RecordIcon } from './RecordIcon';

/** How many records of each kind this phone holds. */
export function RecordCountCard({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const countsQuery = useCountRecordsQuery();
  const counts = countsQuery.data;
  if (!counts) {
    return <QueryFallback queries={[countsQuery]} />;
  }
  return (
    <Card>
      <Text variant="section" role="heading">
        {title}
      </Text>
      <View style={styles.grid}>
        {COUNTED_TABLE_NAMES.map(tableName => {
          const label = t(`backup.tables.${tableName}`);
          const countText = formatDecimal(String(counts[tableName]));
          return (
            <View
              key={tableName}
              accessible
              aria-label={`${label}, ${countText}`}
              style={styles.cell}
            >
              <RecordIcon tableName={tableName} />
              <View>
                <Text variant="section" isNumeric>
                  {countText}
                </Text>
                <Text variant="caption" color="textSubtle">
                  {label}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="textSubtle">
        {t('backup.otherRecords')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minWidth: '50%' },
});
