import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../theme';
import type { IconName } from '../../types/icon';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** The small icon in the amber circle. */
  badgeIcon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  /** Draws a smaller illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  badgeIcon,
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  // The keyboard of a search field covers the middle of the list.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasSmallIllustration = isCompact || isShortWindow || isKeyboardVisible;
  return (
    <View style={[styles.container, isKeyboardVisible && styles.topAligned]}>
      <View style={[styles.illustration, hasSmallIllustration && styles.compactIllustration]}>
        <View style={[styles.paper, styles.backPaper]} />
        <View style={[styles.paper, styles.frontPaper]}>
          <Icon name={icon} size={42} color="primary" />
        </View>
        <View style={styles.badge}>
          <IconCircle icon={badgeIcon} tint={colors.barWarning} size={38} isSolid />
        </View>
      </View>
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  topAligned: { justifyContent: 'flex-start' },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 168,
    height: 168,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  compactIllustration: { marginTop: -34, marginBottom: -30, transform: [{ scale: 0.6 }] },
  paper: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 86,
    height: 102,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  backPaper: {
    opacity: 0.6,
    transform: [{ translateX: -16 }, { translateY: 4 }, { rotate: '-12deg' }],
  },
  frontPaper: { boxShadow: shadows.bar, transform: [{ rotate: '5deg' }] },
  badge: { position: 'absolute', right: 22, bottom: 24 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
}));
