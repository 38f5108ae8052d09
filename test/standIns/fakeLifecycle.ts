import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/platform/appLifecycle';
import { Observable } from '../../src/rules/observable';

export class FakeLifecycle implements AppLifecycle {
  readonly state = new Observable<LifecycleState>('active');
  private backHandlers: (() => boolean)[] = [];

  getState = this.state.getValue;
  subscribe = this.state.subscribe;

  subscribeToBackButton(handler: () => boolean): () => void {
    this.backHandlers.unshift(handler);
    return () => {
      this.backHandlers = this.backHandlers.filter(other => other !== handler);
    };
  }

  leaveApp(): void {
    this.state.setValue('background');
  }

  /** Returns true if a handler consumed the press. */
  pressBackButton(): boolean {
    return this.backHandlers.some(handler => handler());
  }
}
