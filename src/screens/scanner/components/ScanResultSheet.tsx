import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { getExpenseAmount } from '../../../domain/qris';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTextActions } from '../../../hooks/useTextActions';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useLazyFindMerchantQuery } from '../../../state/api/scansApi';
import { spacing } from '../../../theme';
import type { QrisPayload, ScanRecord } from '../../../types/scan';
import { describeScan } from '../describeScan';
import { useScanDeletion } from '../hooks/useScanDeletion';
import { OpenLinkDialog } from './OpenLinkDialog';
import { ScanHeading } from './ScanHeading';
import { ScanTextActions } from './ScanTextActions';
import { ScanValue } from './ScanValue';

interface ScanResultSheetProps extends OverlayProps {
  scan: ScanRecord;
  /** Masks a Wi-Fi password, and offers to delete the scan. */
  isFromHistory?: boolean;
}

export function ScanResultSheet({
  scan,
  isFromHistory = false,
  isOpen,
  onClose,
}: ScanResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moneyFormat } = useFormatter();
  const { copyText } = useTextActions();
  const [findMerchant] = useLazyFindMerchantQuery();
  const deleteWithUndo = useScanDeletion();
  const linkDialog = useDisclosure();
  const description = describeScan(scan, moneyFormat, t);
  const { payload } = description;

  async function openExpenseEditor(qris: QrisPayload): Promise<void> {
    const { data: merchant } = await findMerchant(qris.merchantKey);
    onClose();
    navigation.navigate('TransactionEditor', {
      prefill: {
        amount: getExpenseAmount(qris, moneyFormat),
        note: qris.merchantName,
        categoryId: merchant?.categoryId,
        walletId: merchant?.walletId ?? undefined,
        source: { kind: 'merchant', merchantKey: qris.merchantKey },
      },
    });
  }

  function handleDelete(): void {
    onClose();
    deleteWithUndo(scan);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !linkDialog.props.isOpen}
        onClose={onClose}
        title={description.name ?? description.kindLabel}
        heading={<ScanHeading description={description} />}
      >
        <Fragment key={scan.id}>
          <ScanValue value={scan.value} payload={payload} isInitiallyMasked={isFromHistory} />
          {payload.kind === 'uri' ? (
            <Button
              icon="copy-outline"
              label={t('common.copy')}
              onPress={() => copyText(scan.value)}
            />
          ) : (
            <ScanTextActions value={scan.value} description={description} onNoteSaved={onClose} />
          )}
        </Fragment>
        {payload.kind === 'link' && (
          <Button icon="open-outline" label={t('scanner.link.open')} onPress={linkDialog.open} />
        )}
        {payload.kind === 'wifi' && payload.password !== '' && (
          <Button
            icon="key-outline"
            label={t('scanner.wifi.copyPassword')}
            onPress={() => copyText(payload.password)}
          />
        )}
        {payload.kind === 'qris' && (
          <Button
            icon="wallet-outline"
            label={t('common.saveAsExpense')}
            onPress={() => openExpenseEditor(payload)}
          />
        )}
        {(payload.kind === 'qris' || payload.kind === 'uri') && (
          <Text variant="caption" color="textSubtle" align="center">
            {t(`scanner.notices.${payload.kind}`)}
          </Text>
        )}
        {isFromHistory && (
          <TextButton
            icon="trash-outline"
            color="danger"
            label={t('scanner.history.delete')}
            onPress={handleDelete}
            style={styles.deleteButton}
          />
        )}
      </Sheet>
      {payload.kind === 'link' && (
        <OpenLinkDialog {...linkDialog.props} link={payload} onConfirm={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'center', marginVertical: -spacing.xs },
});
