import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/AdaptersContext';
import { radii, sizes, spacing, useTheme } from '../../theme';

interface HeaderSurfaceProps {
  toolbar: ReactNode;
  children?: ReactNode;
}

export function HeaderSurface({ toolbar, children }: HeaderSurfaceProps): ReactElement {
  const { GradientView } = useAdapters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: Math.max(insets.top + spacing.xs, spacing.lg) }]}>
      <GradientView
        colors={[colors.headerStart, colors.headerEnd]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.toolbar}>{toolbar}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
