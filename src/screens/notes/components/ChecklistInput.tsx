import { useRef, type ReactElement } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { BareInput, type BareInputProps } from '../../../components/forms/BareInput';

/** Events this close together come from one key press; a held key repeats every 50 ms. */
const SAME_KEY_PRESS_MS = 30;

interface ChecklistInputProps extends BareInputProps {
  value: string;
  /** Return is reported as a line break at the caret, like one that is pasted. */
  onChangeText(text: string): void;
  onEmptyBackspace(): void;
}

/** A text input that wraps, and that stays focused on Return. */
export function ChecklistInput({ onEmptyBackspace, ...props }: ChecklistInputProps): ReactElement {
  const { value, onChangeText } = props;
  const caretIndexRef = useRef<number | null>(null);
  const lastChangeTimeRef = useRef(-Infinity);

  function handleSubmit(): void {
    const caretIndex = caretIndexRef.current ?? value.length;
    onChangeText(`${value.slice(0, caretIndex)}\n${value.slice(caretIndex)}`);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    // While a word is being composed, Android reports Backspace after the change that it caused.
    const hasErasedText =
      Platform.OS === 'android' && event.timeStamp - lastChangeTimeRef.current < SAME_KEY_PRESS_MS;
    if (event.nativeEvent.key === 'Backspace' && value === '' && !hasErasedText) {
      // The key must not also erase a character in the input that takes the focus.
      event.preventDefault();
      onEmptyBackspace();
    }
  }

  return (
    <BareInput
      {...props}
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      returnKeyType="next"
      onChange={event => {
        lastChangeTimeRef.current = event.timeStamp;
        caretIndexRef.current = null;
      }}
      onSelectionChange={event => {
        caretIndexRef.current = event.nativeEvent.selection.end;
      }}
      onSubmitEditing={handleSubmit}
      onKeyPress={handleKeyPress}
    />
  );
}
