import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { spacing } from '../../../theme';

interface ButtonRowProps {
  leading?: ReactNode;
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

/** Two buttons of equal width, with the main action under the right thumb. */
export function ButtonRow({ leading, secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <Button {...secondary} variant="tonal" style={styles.button} />
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
