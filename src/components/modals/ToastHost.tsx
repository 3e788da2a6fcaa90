import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { createThemedStyles, radii, shadows, sizes, spacing, type ColorToken } from '../../theme';
import type { IconName } from '../../types/icon';
import { TAB_BAR_CLEARANCE } from '../layout/useContentPadding';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import type { ToastContent, ToastKind } from './toasts';

const ICONS: Record<ToastKind, { name: IconName; color: ColorToken }> = {
  success: { name: 'checkmark-circle', color: 'toastAction' },
  warning: { name: 'warning', color: 'barWarning' },
  error: { name: 'alert-circle', color: 'toastError' },
  undo: { name: 'trash-outline', color: 'onToast' },
};

function ToastMessage({ kind, message, onUndo }: ToastContent): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleUndo(): void {
    Toast.hide();
    onUndo?.();
  }

  return (
    <View style={[styles.toast, !onUndo && styles.passive]}>
      <Icon {...ICONS[kind]} />
      <Text weight="medium" color="onToast" role="alert" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        // The toast's swipe gesture would take over a press that moves by more than 2 dp.
        <TextButton
          label={t('common.undo')}
          color="toastAction"
          cancelable={false}
          onPress={handleUndo}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Shows toasts above the tab bar, a form's footer and the keyboard. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const duration = useAnimationDuration();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[styles.host, { bottom: insets.bottom }]}
    >
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={TAB_BAR_CLEARANCE + spacing.sm}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: { ...StyleSheet.absoluteFill },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
