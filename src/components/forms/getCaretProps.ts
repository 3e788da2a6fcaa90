import { Platform, type TextInputProps } from 'react-native';

/** iOS ignores `cursorColor`, and on Android an opaque `selectionColor` would obscure selected text. */
export function getCaretProps(
  color: string,
): Pick<TextInputProps, 'cursorColor' | 'selectionColor'> {
  return Platform.OS === 'ios' ? { selectionColor: color } : { cursorColor: color };
}
