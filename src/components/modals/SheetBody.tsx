import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SheetBodyProps {
  /** False for a sheet without text fields, which must not jump as the screen's keyboard closes. */
  hasKeyboard: boolean;
  children: ReactNode;
}

/** Keeps a sheet's content above the keyboard and the bottom safe area. */
export function SheetBody({ hasKeyboard, children }: SheetBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The hook keeps the selector of the first render, so the selector must not read props or state.
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(hasKeyboard ? keyboardHeight : 0, insets.bottom);
  return (
    <View testID="sheetBody" style={[styles.body, { paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
});
