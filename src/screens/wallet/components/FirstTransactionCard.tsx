import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { PALETTE } from '../../../domain/palette';
import { spacing } from '../../../theme';

/** The overview's empty state. `EmptyState` is too tall here: its action would lie under the tab bar. */
export function FirstTransactionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="receipt-outline" tint={PALETTE.green} size={60} />
        <View style={styles.texts}>
          <Text variant="title" role="heading">
            {t('wallet.emptyTitle')}
          </Text>
          <Text color="textMuted">{t('wallet.emptyMessage')}</Text>
        </View>
      </View>
      <Button
        variant="tonal"
        icon="add"
        label={t('app.primaryActions.Wallet')}
        onPress={() => navigation.navigate('TransactionEditor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
