import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorToken } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FieldErrorProps {
  message: string | undefined;
  color?: ColorToken;
}

export function FieldError({ message, color = 'danger' }: FieldErrorProps): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color={color} />
      <Text variant="caption" color={color} role="alert" aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  message: { flexShrink: 1 },
});
