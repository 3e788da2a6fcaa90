import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { ScanPayload } from '../../../types/scan';

/** Of fixed length, so that it does not reveal the length of the password. */
const PASSWORD_MASK = '••••••••';

interface ScanValueProps {
  value: string;
  payload: ScanPayload;
  isInitiallyMasked: boolean;
}

/** The raw value and, for Wi-Fi, the password. Masking hides both, as one contains the other. */
export function ScanValue({ value, payload, isInitiallyMasked }: ScanValueProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasPassword = payload.kind === 'wifi' && payload.password !== '';
  const [isMasked, setIsMasked] = useState(isInitiallyMasked && hasPassword);
  const isEncoded = payload.kind === 'wifi' || payload.kind === 'qris';

  return (
    <>
      {payload.kind === 'wifi' && (
        <View style={[styles.box, styles.passwordRow]}>
          <View style={styles.password}>
            <Text variant="caption" color="textMuted">
              {t('scanner.wifi.password')}
            </Text>
            <Text variant="input" weight="semibold" selectable={!isMasked}>
              {isMasked ? PASSWORD_MASK : payload.password || t('scanner.wifi.noPassword')}
            </Text>
          </View>
          {hasPassword && (
            <IconButton
              icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
              label={t(isMasked ? 'scanner.wifi.showPassword' : 'scanner.wifi.hidePassword')}
              onPress={() => setIsMasked(!isMasked)}
            />
          )}
        </View>
      )}
      {!isMasked && (
        <ScrollView
          nestedScrollEnabled
          persistentScrollbar
          style={[styles.box, styles.rawValue]}
          contentContainerStyle={styles.rawValueContent}
        >
          <Text
            selectable={!isEncoded}
            variant={isEncoded ? 'caption' : 'input'}
            color={isEncoded ? 'textMuted' : 'text'}
            numberOfLines={isEncoded ? 3 : undefined}
          >
            {value}
          </Text>
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
  passwordRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  password: { flex: 1, padding: spacing.md },
  rawValue: { maxHeight: 192 },
  rawValueContent: { padding: spacing.md },
}));
