import { applyKeypadKey } from './keypadText';

test.each([
  ['0', '7', '7'],
  ['0', '.', '0.'],
  ['1.5', '.', '1.5'],
  ['1.25', '9', '1.25'],
  ['999999999999', '9', '999999999999'],
  ['7', 'backspace', '0'],
])('%s followed by the key %s gives %s', (text, key, expectedText) => {
  expect(applyKeypadKey(text, key)).toBe(expectedText);
});
