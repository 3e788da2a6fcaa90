import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes } from '../../theme';
import type { IconName } from '../../types/icon';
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

export const Keypad = memo(function KeypadView({
  rows,
  onKeyPress,
  onKeyLongPress,
}: KeypadProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.keypad}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ value, text = value, icon, label = text, isAccented }) => (
            <Touchable
              key={value}
              label={label}
              hitSlop={KEY_GAP / 2}
              onPress={() => onKeyPress(value)}
              onLongPress={onKeyLongPress && (() => onKeyLongPress(value))}
              style={[
                styles.key,
                isShortWindow && styles.shortKey,
                isAccented && styles.accentedKey,
              ]}
            >
              {icon ? (
                <Icon name={icon} size={23} color={isAccented ? 'primary' : 'text'} />
              ) : (
                <Text
                  variant="headline"
                  weight="semibold"
                  color={isAccented ? 'primary' : 'text'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {text}
                </Text>
              )}
            </Touchable>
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
