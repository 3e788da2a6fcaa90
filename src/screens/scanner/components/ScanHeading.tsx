import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme';
import type { ScanDescription } from '../describeScan';

export function ScanHeading({ description }: { description: ScanDescription }): ReactElement {
  const { payload, icon, tint, name, kindLabel, formatLabel, amountText } = description;
  const details = [formatLabel, name && kindLabel, payload.kind === 'qris' && payload.merchantCity];
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} tint={tint} size={46} />
      <WrapRow style={styles.body}>
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={3}>
            {name ?? kindLabel}
          </Text>
          <Text variant="caption" color="textSubtle">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {amountText !== undefined && (
          <Text variant="title" isNumeric>
            {amountText}
          </Text>
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, rowGap: 2 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
