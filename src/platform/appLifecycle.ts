export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
  /**
   * Registers a handler for Android's back button. The newest handler runs first and returns
   * true to consume the press. Returns the function that removes `handler`.
   */
  subscribeToBackButton(handler: () => boolean): () => void;
  /** Does what Android's back button does when no handler consumes it. */
  leaveApp(): void;
}
