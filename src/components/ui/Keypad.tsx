import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes } from '../../theme';
import type { IconName } from '../../types/icon';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KEY_GAP = 6;

export interface KeypadKey {
  /** Passed to `onKeyPress`, and shown unless there is a `text` or an `icon`. */
  value: string;
  text?: string;
  icon?: IconName;
  /** The accessibility label, where `value` does not read well. */
  label?: string;
  isAccented?: boolean;
}

interface KeypadProps {
  rows: KeypadKey[][];
  onKeyPress(value: string): void;
  onKeyLongPress?(value: string): void;
}

interface KeyButtonProps extends KeypadKey {
  onPress(): void;
  onLongPress?(): void;
}

function KeyButton({
  value,
  text = value,
  icon,
  label = text,
  isAccented,
  ...handlers
}: KeyButtonProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const color = isAccented ? 'primary' : 'text';
  return (
    <Touchable
      {...handlers}
      label={label}
      hitSlop={KEY_GAP / 2}
      style={[styles.key, isShortWindow && styles.shortKey, isAccented && styles.accentedKey]}
    >
      {icon ? (
        <Icon name={icon} size={23} color={color} />
      ) : (
        <Text
          variant="headline"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

export const Keypad = memoWithStableHandlers(function KeypadView({
  rows,
  onKeyPress,
  onKeyLongPress,
}: KeypadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.keypad}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(key => (
            <KeyButton
              key={key.value}
              {...key}
              onPress={() => onKeyPress(key.value)}
              onLongPress={onKeyLongPress && (() => onKeyLongPress(key.value))}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.key,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  shortKey: { height: sizes.touchTarget - KEY_GAP },
  accentedKey: { backgroundColor: colors.primaryContainer },
}));
