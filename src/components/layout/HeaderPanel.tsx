import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

/** The darker rounded panel inside the gradient header. */
export function HeaderPanel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.headerPanel,
  },
}));
