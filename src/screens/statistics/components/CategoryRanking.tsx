import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { Touchable } from '../../../components/ui/Touchable';
import type { CategoryShare } from '../../../domain/statistics';
import { sizes, spacing } from '../../../theme';
import { useReportFormatter } from '../hooks/useReportFormatter';
import { JustifiedRow } from './JustifiedRow';

const COLLAPSED_ROW_COUNT = 5;

interface CategoryRankingProps {
  /** Largest first. */
  shares: CategoryShare[];
  onSelect(categoryId: string): void;
}

export function CategoryRanking({ shares, onSelect }: CategoryRankingProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWholePercent } = useReportFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  // The toggle takes the height of a row, so it never hides only one.
  const isCollapsible = shares.length > COLLAPSED_ROW_COUNT + 1;
  const visibleShares =
    isCollapsible && !isExpanded ? shares.slice(0, COLLAPSED_ROW_COUNT) : shares;

  return (
    <View style={styles.list}>
      {visibleShares.map(({ id, name, icon, color, amount, percent }) => {
        const percentText =
          percent === 0 ? `<${formatWholePercent(1)}` : formatWholePercent(percent);
        return (
          <Touchable
            key={id}
            label={`${name}, ${formatMoney(amount)}, ${percentText}`}
            onPress={() => onSelect(id)}
            style={styles.row}
          >
            <IconCircle icon={icon} tint={color} size={28} isSolid />
            <View style={styles.body}>
              <JustifiedRow>
                <Text variant="label" style={styles.name}>
                  {name}
                </Text>
                <Text variant="label" weight="medium" color="textMuted" isNumeric>
                  {formatMoney(amount)}
                </Text>
              </JustifiedRow>
            </View>
            <Text variant="label" weight="bold" align="right" isNumeric style={styles.percent}>
              {percentText}
            </Text>
          </Touchable>
        );
      })}
      {isCollapsible && (
        <TextButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded
              ? t('statistics.showFewer')
              : t('statistics.showAll', { categoryCount: shares.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  body: { flex: 1, marginHorizontal: spacing.sm },
  name: { flexGrow: 1, flexBasis: 76 },
  percent: { minWidth: 34 },
  toggle: { justifyContent: 'center' },
});
