import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, type ColorToken } from '../../theme';
import type { IconName } from '../../types/icon';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<TouchableProps, 'cancelable'> {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export const TextButton = memoWithStableHandlers(function TextButtonView({
  label,
  onPress,
  icon,
  color = 'primary',
  cancelable,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      cancelable={cancelable}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
