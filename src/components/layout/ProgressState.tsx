import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface ProgressStateProps {
  icon: IconName;
  title: string;
  message: string;
  percent: number;
}

/** Replaces the body of a screen while a long task runs. */
export function ProgressState({ icon, title, message, percent }: ProgressStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} size={40} color="primary" />
        </View>
      </View>
      <Text variant="headline" role="heading" align="center" aria-live="polite">
        {title}
      </Text>
      <View style={styles.details}>
        <Text color="textMuted" align="center">
          {message}
        </Text>
        <ProgressBar label={title} percent={percent} />
        <Text variant="label" color="primary" align="center" isNumeric aria-hidden>
          {percent}%
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  outerCircle: {
    marginBottom: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  innerCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  details: { width: '100%', maxWidth: 280, gap: spacing.lg },
}));
