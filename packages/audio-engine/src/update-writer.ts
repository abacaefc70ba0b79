import type { KeyRegistry } from './key-registry';

const INITIAL_CAPACITY = 64;

/** The counterpart of cpp/engine/UpdateReader.hpp: a stream of numbers and a list of strings. */
export class UpdateWriter {
  readonly strings: string[] = [];
  readonly keys: KeyRegistry;
  private values = new Float64Array(INITIAL_CAPACITY);
  private length = 0;

  constructor(keys: KeyRegistry) {
    this.keys = keys;
  }

  writeNumber(value: number | boolean): void {
    this.reserveValues(1);
    this.values[this.length++] = Number(value);
  }

  writeNumbers(values: ArrayLike<number>): void {
    this.writeNumber(values.length);
    this.reserveValues(values.length);
    this.values.set(values, this.length);
    this.length += values.length;
  }

  writeKey(id: string | null): void {
    this.writeNumber(this.keys.getKey(id));
  }

  writeKeys(ids: readonly string[] = []): void {
    this.writeNumbers(ids.map((id) => this.keys.getKey(id)));
  }

  writeString(value: string): void {
    this.strings.push(value);
  }

  writeList<Item>(items: readonly Item[] | undefined, writeItem: (item: Item) => void): void {
    this.writeNumber(items?.length ?? 0);
    items?.forEach(writeItem);
  }

  writeOptional<Value>(value: Value | null | undefined, writeValue: (value: Value) => void): void {
    const isPresent = value !== null && value !== undefined;
    this.writeNumber(isPresent);
    if (isPresent) writeValue(value);
  }

  getBuffer(): ArrayBuffer {
    return this.values.slice(0, this.length).buffer;
  }

  private reserveValues(count: number): void {
    if (this.length + count <= this.values.length) return;
    const grown = new Float64Array(2 * (this.length + count));
    grown.set(this.values);
    this.values = grown;
  }
}
