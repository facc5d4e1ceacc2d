import type { ColorSchemeName } from 'react-native';

/** The color scheme of the views that the system draws: pickers, dialogs and the keyboard. */
export interface SystemAppearance {
  /** @param colorScheme - `unspecified` follows the phone's setting. */
  setColorScheme(colorScheme: ColorSchemeName): void;
}
