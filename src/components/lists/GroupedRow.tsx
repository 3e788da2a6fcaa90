import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualised list look like one `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // Outside the layout, because FlashList ignores a height change of 1 dp in a recycled row.
  divider: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    left: spacing.lg,
    height: 1,
    backgroundColor: colors.border,
  },
}));
