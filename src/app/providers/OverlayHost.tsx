import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayProvider } from '../../components/gluestack';
import { ModalBackground } from '../../components/modals/ModalBackground';
import { ToastHost } from '../../components/modals/ToastHost';

/**
 * Stacks the screens, then sheets and dialogs, then toasts. None of them is a native modal, which
 * would draw above the lock screen.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <View style={styles.layer}>
        <OverlayProvider>
          <ModalBackground>{children}</ModalBackground>
        </OverlayProvider>
      </View>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
