import { BACKSPACE_KEY } from './calculator';

export const CLEAR_KEY = 'C';
export const SIGN_KEY = '±';
export const HALF_KEY = '½';

const MAX_DIGIT_COUNT = 12;

function editInput(input: string, key: string): string {
  const sign = input.startsWith('-') ? '-' : '';
  const magnitude = input.slice(sign.length);
  switch (key) {
    case CLEAR_KEY:
      return '0';
    case BACKSPACE_KEY:
      return magnitude.length > 1 ? input.slice(0, -1) : '0';
    case SIGN_KEY:
      return sign ? magnitude : `-${magnitude}`;
    case HALF_KEY:
      return `${input.split('.')[0]}.5`;
    case '.':
      return input.includes('.') ? input : `${input}.`;
    default:
      return sign + (magnitude + key).replace(/^0+(?=\d)/, '');
  }
}

/** Applies a keypad key to decimal text. The result is always a number, possibly unfinished, such as "-0." or "1.0". */
export function applyConverterKey(input: string, key: string): string {
  const editedInput = editInput(input, key);
  return editedInput.replace(/\D/g, '').length > MAX_DIGIT_COUNT ? input : editedInput;
}
