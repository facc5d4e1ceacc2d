export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

/** An amount under 1 trillion, with at most 2 decimals. */
const KEYPAD_TEXT_PATTERN = /^\d{1,12}(\.\d{0,2})?$/;

/** Returns the amount text after a key press, or `text` when the key would make it invalid. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1) || '0';
  const editedText = text === '0' && key !== '.' ? key : text + key;
  return KEYPAD_TEXT_PATTERN.test(editedText) ? editedText : text;
}
