import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useListWalletBalancesQuery } from '../../../state/api/walletsApi';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { updateDisplay } from '../../../state/slices/displaySlice';
import { COMPACT_FONT_SCALE, sizes, spacing, typography } from '../../../theme';

/** The sum of all wallets, archived ones included, with the button that hides amounts. */
export function TotalBalance({ align = 'left' }: { align?: 'left' | 'center' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatter();
  const areAmountsHidden = useAppSelector(state => state.display.areAmountsHidden);
  const { data: wallets } = useListWalletBalancesQuery();
  const totalText = wallets && formatMoney(sumBy(wallets, 'balance'));

  return (
    <View style={styles.container}>
      <Touchable
        label={t(areAmountsHidden ? 'wallet.showAmounts' : 'wallet.hideAmounts')}
        onPress={() => dispatch(updateDisplay({ areAmountsHidden: !areAmountsHidden }))}
        style={[styles.toggle, align === 'center' && styles.centeredToggle]}
      >
        <Text
          variant="label"
          weight="medium"
          color="onHeaderMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('wallet.totalBalance')}
        </Text>
        <Icon
          name={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
          size={18}
          color="onHeaderMuted"
        />
      </Touchable>
      <View style={styles.amount}>
        {totalText !== undefined && (
          <FittedAmount
            variant="hero"
            color="onHeader"
            align={align}
            aria-label={`${t('wallet.totalBalance')}, ${totalText}`}
          >
            {totalText}
          </FittedAmount>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  // The touch target extends over the top of the amount, so that it adds no height to the header.
  toggle: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  centeredToggle: { alignSelf: 'center' },
  amount: { minHeight: typography.hero.lineHeight },
});
