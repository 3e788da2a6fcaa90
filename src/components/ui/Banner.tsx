import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONES, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text variant="row">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        )}
        {action && <TextButton {...action} color={foreground} style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
  dismiss: { margin: -spacing.md },
});
