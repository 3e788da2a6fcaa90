import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../../adapters/AdaptersContext';
import type { CameraViewProps } from '../../../adapters/camera';
import { showErrorToast } from '../../../components/modals/toasts';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { applyOpacity, COMPACT_FONT_SCALE, darkColors, radii, spacing } from '../../../theme';
import { HistoryButton } from './HistoryButton';
import { ScanFrame } from './ScanFrame';

/** Keeps white text and icons readable over a white label in the picture. */
const SCRIM_COLOR = applyOpacity(darkColors.backdrop, 0.6);

interface ViewfinderProps extends Pick<CameraViewProps, 'isActive' | 'onDetect' | 'onError'> {
  /** False until the permission and the device are known. */
  isReady: boolean;
  hasTorch: boolean;
  /** Shown below the frame. */
  children: ReactNode;
}

export function Viewfinder({
  isReady,
  hasTorch,
  children,
  ...cameraProps
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera, logger } = useAdapters();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleTorchError(error: Error): void {
    logger.logError(error);
    setIsTorchOn(false);
    showErrorToast(t('scanner.torchError'));
  }

  return (
    <View
      style={[styles.viewfinder, { paddingTop: Math.max(insets.top + spacing.xs, spacing.lg) }]}
    >
      {isReady && (
        <camera.CameraView {...cameraProps} isTorchOn={isTorchOn} onTorchError={handleTorchError} />
      )}
      <View style={styles.toolbar}>
        <View style={[styles.button, styles.closeButton]}>
          <IconButton
            variant="header"
            icon="close"
            label={t('scanner.close')}
            onPress={navigation.goBack}
          />
        </View>
        {hasTorch && (
          <View style={[styles.button, isTorchOn && styles.selectedButton]}>
            <IconButton
              variant="header"
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'headerInk' : 'onHeader'}
              label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
        <View style={styles.button}>
          <HistoryButton />
        </View>
      </View>
      <View style={styles.aboveFrame} />
      <ScanFrame />
      <View style={styles.belowFrame}>
        {cameraProps.isActive && (
          <View style={styles.hint}>
            <Text
              variant="label"
              color="onHeader"
              align="center"
              role="heading"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('scanner.hint')}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

// The layout views let touches through to the camera, which focuses on a tap and zooms on a pinch.
const styles = StyleSheet.create({
  viewfinder: { flex: 1, paddingHorizontal: spacing.lg, backgroundColor: darkColors.background },
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  button: {
    borderWidth: 1,
    borderColor: darkColors.headerButton,
    borderRadius: radii.pill,
    backgroundColor: SCRIM_COLOR,
  },
  closeButton: { marginRight: 'auto' },
  selectedButton: { backgroundColor: darkColors.onHeader },
  aboveFrame: { flex: 1, pointerEvents: 'none' },
  belowFrame: { flex: 4, gap: spacing.xl, paddingTop: spacing.xxl, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: SCRIM_COLOR,
  },
});
