import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
