import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkColors, radii } from '../../../theme';

const CORNER_SIZE = 44;

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, left: 0 },
  { bottom: 0, right: 0 },
];

/** The aiming guide. Each corner clips one quarter of a rounded outline. */
export function ScanFrame(): ReactElement {
  return (
    <View style={styles.frame}>
      {CORNERS.map((position, index) => (
        <View key={index} style={[styles.corner, position]}>
          <View style={[styles.outline, position]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '66%',
    maxWidth: 320,
    aspectRatio: 1,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE, overflow: 'hidden' },
  outline: {
    position: 'absolute',
    width: 2 * CORNER_SIZE,
    height: 2 * CORNER_SIZE,
    borderWidth: 4,
    borderColor: darkColors.primary,
    borderRadius: radii.sheet,
  },
});
