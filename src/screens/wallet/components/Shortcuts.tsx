import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { PALETTE } from '../../../domain/palette';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import type { IconName } from '../../../types/icon';

interface ShortcutProps {
  label: string;
  icon: IconName;
  tint: string;
  onPress(): void;
}

function Shortcut({ label, icon, tint, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <IconCircle icon={icon} tint={tint} size={48} />
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        label={t('common.transactionTypes.transfer')}
        icon="swap-horizontal"
        tint={PALETTE.blue}
        onPress={() => navigation.navigate('TransactionEditor', { prefill: { type: 'transfer' } })}
      />
      <Shortcut
        label={t('wallet.statistics')}
        icon="pie-chart"
        tint={PALETTE.indigo}
        onPress={() => navigation.navigate('Statistics', { section: 'statistics' })}
      />
      <Shortcut
        label={t('wallet.budgets')}
        icon="speedometer"
        tint={PALETTE.orange}
        onPress={() => navigation.navigate('Statistics', { section: 'budgets' })}
      />
      <Shortcut
        label={t('categories.title')}
        icon="pricetags"
        tint={PALETTE.pink}
        onPress={() => navigation.navigate('Categories')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
