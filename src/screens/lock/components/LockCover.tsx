import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Logo } from '../../../components/ui/Logo';
import { Text } from '../../../components/ui/Text';
import { spacing, useTheme } from '../../../theme';

interface LockCoverProps {
  message: string;
  footer?: ReactNode;
}

export function LockCover({ message, footer }: LockCoverProps): ReactElement {
  const { GradientView } = useAdapters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // Android back would otherwise close the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      style={[styles.cover, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl }]}
    >
      <GradientView
        colors={[colors.headerStart, colors.headerEnd]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Logo size={120} />
        <Text variant="hero" color="onHeader" role="heading">
          Bekal
        </Text>
        <Text color="onHeaderMuted" align="center">
          {message}
        </Text>
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  footer: { justifyContent: 'flex-end', gap: spacing.md, minHeight: 104 },
});
