import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useListRecentScansQuery } from '../../../state/api/scansApi';
import { useListRecentSplitsQuery } from '../../../state/api/splitsApi';
import { ScanResultSheet } from '../../scanner/components/ScanResultSheet';
import { ScanRow } from '../../scanner/components/ScanRow';
import { useScanSelection } from '../../scanner/hooks/useScanSelection';
import { SplitRow } from '../../split/components/SplitRow';

const RECENT_COUNT = 5;

/** The latest splits and scans in one list, newest first. */
export function RecentActivity(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const splitsQuery = useListRecentSplitsQuery(RECENT_COUNT);
  const scansQuery = useListRecentScansQuery(RECENT_COUNT);
  const { selectedScan, selectScan, sheetProps } = useScanSelection();

  if (!splitsQuery.data || !scansQuery.data) {
    return <QueryFallback queries={[splitsQuery, scansQuery]} />;
  }
  const entries = [
    ...splitsQuery.data.map(split => ({
      timestamp: split.createdAt,
      row: <SplitRow key={split.id} split={split} />,
    })),
    ...scansQuery.data.map(scan => ({
      timestamp: scan.scannedAt,
      row: <ScanRow key={scan.id} scan={scan} onPress={selectScan} />,
    })),
  ].sort((first, second) => second.timestamp - first.timestamp);

  return (
    <>
      {entries.length === 0 ? (
        <EmptyState
          isCompact
          icon="receipt-outline"
          badgeIcon="time"
          title={t('tools.emptyTitle')}
          message={t('tools.emptyMessage')}
          action={{ label: t('tools.splitBill'), onPress: () => navigation.navigate('Split') }}
        />
      ) : (
        <>
          <SectionTitle variant="major" title={t('tools.recent')} />
          <RowGroup>{entries.slice(0, RECENT_COUNT).map(entry => entry.row)}</RowGroup>
        </>
      )}
      {selectedScan && <ScanResultSheet {...sheetProps} scan={selectedScan} isFromHistory />}
    </>
  );
}
