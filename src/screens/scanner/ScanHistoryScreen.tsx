import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useContentPadding } from '../../components/layout/useContentPadding';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { SwipeToDelete } from '../../components/lists/SwipeToDelete';
import { Dialog } from '../../components/modals/Dialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { MAX_SCAN_COUNT } from '../../database/repositories/scans';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeleteAllScansMutation, useListRecentScansQuery } from '../../state/api/scansApi';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { ScanResultSheet } from './components/ScanResultSheet';
import { ScanRow } from './components/ScanRow';
import { useScanDeletion } from './hooks/useScanDeletion';
import { useScanSelection } from './hooks/useScanSelection';

export function ScanHistoryScreen({ navigation }: ScreenProps<'ScanHistory'>): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const scansQuery = useListRecentScansQuery(MAX_SCAN_COUNT);
  const [deleteAllScans] = useDeleteAllScansMutation();
  const deleteWithUndo = useScanDeletion();
  const { selectedScan, selectScan, sheetProps } = useScanSelection();
  const clearDialog = useDisclosure();
  const scans = scansQuery.data;
  const hasScans = scans !== undefined && scans.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('scanner.history.title')}
        actions={
          hasScans && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t('scanner.history.clear')}
              onPress={clearDialog.open}
            />
          )
        }
      />
      {scans === undefined && <QueryFallback queries={[scansQuery]} />}
      {scans?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon="qr-code-outline"
            badgeIcon="time"
            title={t('scanner.history.emptyTitle')}
            message={t('scanner.history.emptyMessage')}
            action={{
              label: t('scanner.scanCode'),
              icon: 'scan',
              onPress: () => navigation.popTo('Scanner'),
            }}
          />
        </ScrollContent>
      )}
      {hasScans && (
        <FlashList
          data={scans}
          keyExtractor={scan => scan.id}
          contentContainerStyle={padding}
          // Anchoring would leave a restored first row above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: scan, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === scans.length - 1}>
              <SwipeToDelete recordId={scan.id} onDelete={() => deleteWithUndo(scan)}>
                {accessibilityProps => (
                  <ScanRow {...accessibilityProps} scan={scan} onPress={selectScan} />
                )}
              </SwipeToDelete>
            </GroupedRow>
          )}
          ListFooterComponent={
            <Text variant="caption" color="textSubtle" align="center" style={styles.footer}>
              {t('scanner.history.limit', { maximum: MAX_SCAN_COUNT })}
            </Text>
          }
        />
      )}
      {selectedScan && <ScanResultSheet {...sheetProps} scan={selectedScan} isFromHistory />}
      <Dialog
        {...clearDialog.props}
        isDestructive
        title={t('scanner.history.clearTitle')}
        message={t('scanner.history.clearMessage')}
        confirmLabel={t('scanner.history.clearConfirm')}
        onConfirm={() => deleteAllScans()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
