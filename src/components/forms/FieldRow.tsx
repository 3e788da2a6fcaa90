import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WrapRow } from '../layout/WrapRow';
import type { TextFieldProps } from './TextField';

// Estimates for a TextField at the default font scale, in dp.
const FRAME_WIDTH = 28;
const LABEL_CHARACTER_WIDTH = 7;
const VALUE_CHARACTER_WIDTH = 9.5;
const AFFIX_WIDTH = 22;

type FieldText = Pick<TextFieldProps, 'label' | 'value'>;

function estimateTextWidth({ label, value }: FieldText): number {
  return Math.max(
    label.length * LABEL_CHARACTER_WIDTH,
    value.length * VALUE_CHARACTER_WIDTH + AFFIX_WIDTH,
  );
}

/** Fields of equal width. One whose label or value needs more room widens, or moves to the next line. */
export function FieldRow({ children }: { children: ReactElement<FieldText>[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(Infinity);
  return (
    <WrapRow style={styles.row} onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
      {children.map(field => {
        const fieldWidth = FRAME_WIDTH + estimateTextWidth(field.props) * fontScale;
        return (
          <View
            key={field.props.label}
            style={[styles.cell, { minWidth: Math.min(fieldWidth, rowWidth) }]}
          >
            {field}
          </View>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flex: 1 },
});
