/** A value that notifies subscribers when it is set. Its methods suit useSyncExternalStore. */
export class Observable<TValue> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: TValue) {}

  readonly getValue = (): TValue => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: TValue): void {
    this.value = value;
    for (const listener of this.listeners) listener();
  }

  mergeValue(changes: Partial<TValue>): void {
    this.setValue({ ...this.value, ...changes });
  }
}
