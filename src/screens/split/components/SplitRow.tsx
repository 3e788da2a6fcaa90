import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { toLocalTimestamp } from '../../../domain/localTime';
import { PALETTE } from '../../../domain/palette';
import { sumAmounts } from '../../../domain/split';
import { sumOutstandingAmounts } from '../../../domain/splitPayments';
import { sizes, spacing } from '../../../theme';
import type { SplitRecord } from '../../../types/split';
import { useSplitFormatter } from '../hooks/useSplitFormatter';

interface SplitRowProps extends AccessibilityProps {
  split: SplitRecord;
}

/** A saved split with its total and the amount outstanding. Pressing it opens the split. */
export function SplitRow({ split, ...accessibilityProps }: SplitRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useSplitFormatter(split.decimals);
  const outstandingAmount = sumOutstandingAmounts(split.shares);
  const isSettled = outstandingAmount === 0;

  const title = split.title || t('split.untitled');
  const totalText = formatMoney(sumAmounts(split.shares));
  const dateText = formatRelativeDate(toLocalTimestamp(split.createdAt));
  const details = `${t('split.personCount', { count: split.people.length })} · ${dateText}`;
  const status = isSettled
    ? t('split.settled')
    : t('split.outstanding', { amount: formatMoney(outstandingAmount) });

  return (
    <Touchable
      {...accessibilityProps}
      label={[title, details, totalText, status].join(', ')}
      onPress={() => navigation.navigate('Split', { splitId: split.id })}
      style={styles.row}
    >
      <IconCircle icon="people" tint={PALETTE.indigo} size={sizes.rowIcon - 2} />
      <View style={styles.body}>
        <WrapRow style={styles.line}>
          <Text variant="row" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="row" isNumeric>
            {totalText}
          </Text>
        </WrapRow>
        <WrapRow style={styles.line}>
          <Text variant="caption" color="textSubtle">
            {details}
          </Text>
          <Text variant="caption" weight="semibold" color={isSettled ? 'primary' : 'warning'}>
            {status}
          </Text>
        </WrapRow>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  line: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
});
