import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Button } from '../../../components/ui/Button';
import { spacing } from '../../../theme';

/** In dp at the default font scale. With less room, the buttons stack. */
const MIN_BUTTON_WIDTH = 72;

interface ButtonRowProps {
  leading?: ReactNode;
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

/** Two buttons of equal width, with the main action under the right thumb. */
export function ButtonRow({ leading, secondary, primary }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <WrapRow>
      {leading}
      <Button {...secondary} variant="tonal" style={buttonStyle} />
      <Button {...primary} style={buttonStyle} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
