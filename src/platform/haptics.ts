export interface Haptics {
  playSuccessFeedback(): void;
}
