/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();
  private value: Value;

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  getValue = (): Value => this.value;

  setValue(value: Value): void {
    this.value = value;
    [...this.listeners].forEach(listener => listener(value));
  }

  /** Returns the function that removes `listener`. */
  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}
