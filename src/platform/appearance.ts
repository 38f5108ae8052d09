export interface Appearance {
  /** Applies to what the system draws for the app: status bar, keyboard and dialogs. */
  setColorScheme(scheme: 'light' | 'dark'): void;
}
