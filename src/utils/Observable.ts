import { Emitter } from './Emitter';

/** A value with change notification, in the form that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly changes = new Emitter<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changes.emit(value);
  }
}
