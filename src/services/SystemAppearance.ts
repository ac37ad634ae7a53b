export interface SystemAppearance {
  /** Applies to system dialogs that the app opens. `unspecified` follows the phone. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}
