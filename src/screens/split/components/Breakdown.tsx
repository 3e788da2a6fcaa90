import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountLine } from '../../../components/lists/AmountLine';
import { Text } from '../../../components/ui/Text';
import type { BreakdownLine } from '../../../domain/splitBreakdown';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { SplitBill } from '../../../types/split';
import { getLineLabel } from '../splitText';

interface BreakdownProps {
  bill: SplitBill;
  lines: BreakdownLine[];
}

export function Breakdown({ bill, lines }: BreakdownProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.lines}>
      {lines.length === 0 && <Text color="textMuted">{t('split.nothingToPay')}</Text>}
      {lines.map(line => (
        <AmountLine
          key={line.kind === 'item' ? line.item.id : line.kind}
          label={getLineLabel(bill, line, formatter, t)}
          amountText={formatter.formatMoney(line.amount)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
});
