import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { spacing } from '../../../theme';

/** Children at both ends of a line, or on separate lines when they do not fit. */
export function JustifiedRow({ children }: PropsWithChildren): ReactElement {
  return <WrapRow style={styles.row}>{children}</WrapRow>;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: spacing.xs },
});
