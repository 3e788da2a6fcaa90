import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useFormatter } from '../../../i18n/FormatterContext';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { COUNTED_TABLE_NAMES, type RecordCounts } from '../../../types/backup';
import { RecordIcon } from './RecordIcon';

interface RecordComparisonProps {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

/** The record counts of this phone beside those of a backup. */
export function RecordComparison({
  currentCounts,
  backupCounts,
}: RecordComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const cellProps = {
    align: 'right',
    isNumeric: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: styles.cell,
  } as const;
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <Text {...cellProps} variant="caption" color="textSubtle">
          {t('backup.restore.currentColumn')}
        </Text>
        <Text {...cellProps} variant="caption" weight="semibold" color="primary">
          {t('backup.restore.backupColumn')}
        </Text>
      </View>
      {COUNTED_TABLE_NAMES.map(tableName => {
        const label = t(`backup.tables.${tableName}`);
        const current = formatDecimal(String(currentCounts[tableName]));
        const backup = formatDecimal(String(backupCounts[tableName]));
        return (
          <View
            key={tableName}
            accessible
            aria-label={t('backup.restore.comparison', { label, current, backup })}
            style={styles.row}
          >
            <RecordIcon tableName={tableName} />
            <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
              {label}
            </Text>
            <Text {...cellProps} color="textSubtle">
              {current}
            </Text>
            <Text {...cellProps} weight="bold">
              {backup}
            </Text>
          </View>
        );
      })}
      <Text variant="caption" color="textSubtle">
        {t('backup.otherRecords')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1, marginLeft: spacing.sm },
  cell: { minWidth: '24%', paddingLeft: spacing.xs },
});
