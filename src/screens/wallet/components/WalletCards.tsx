import { useNavigation } from '@react-navigation/native';
import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { WALLET_TYPE_ICONS } from '../../../components/modals/recordOptions';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { PALETTE } from '../../../domain/palette';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { IconName } from '../../../types/icon';
import type { WalletWithBalance } from '../../../types/wallet';

interface BalanceCardProps {
  name: string;
  balance: number;
  icon: IconName;
  tint: string;
  onPress(): void;
}

function BalanceCard({ name, balance, icon, tint, onPress }: BalanceCardProps): ReactElement {
  const balanceText = useFormatter().formatMoney(balance);
  return (
    <Touchable label={`${name}, ${balanceText}`} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.nameRow}>
          <IconCircle icon={icon} tint={tint} size={30} />
          <Text
            variant="label"
            weight="medium"
            color="textMuted"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
        </View>
        <Text variant="section" color={balance < 0 ? 'expense' : 'text'} isNumeric>
          {balanceText}
        </Text>
      </Card>
    </Touchable>
  );
}

/** A card for each active wallet, and one for all archived ones, so that the cards add up to the total. */
export function WalletCards({ wallets }: { wallets: WalletWithBalance[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [archivedWallets, activeWallets] = partition(wallets, 'archived');
  const openWallets = (): void => navigation.navigate('Wallets');

  return (
    <>
      <SectionTitle
        variant="major"
        title={t('wallet.wallets')}
        action={{ label: t('wallet.manage'), onPress: openWallets }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {activeWallets.map(wallet => (
          <BalanceCard
            key={wallet.id}
            name={wallet.name}
            balance={wallet.balance}
            icon={WALLET_TYPE_ICONS[wallet.type]}
            tint={wallet.color}
            onPress={() => navigation.navigate('History', { filter: { walletId: wallet.id } })}
          />
        ))}
        {archivedWallets.some(wallet => wallet.balance !== 0) && (
          <BalanceCard
            name={t('wallet.archived')}
            balance={sumBy(archivedWallets, 'balance')}
            icon="archive"
            tint={PALETTE.grey}
            onPress={openWallets}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The cards scroll across the gutters, and the vertical padding keeps their shadow unclipped.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: { gap: spacing.sm, minWidth: 148, paddingHorizontal: 14, paddingVertical: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { maxWidth: 160 },
});
