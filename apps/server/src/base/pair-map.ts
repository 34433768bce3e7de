/** A map with two keys. Joining them into one text would copy and hash both at every look. */
export class PairMap<First, Second, Value> {
  private readonly byFirst = new Map<First, Map<Second, Value>>();

  get(first: First, second: Second): Value | undefined {
    return this.byFirst.get(first)?.get(second);
  }

  set(first: First, second: Second, value: Value): void {
    this.byFirst.set(first, (this.byFirst.get(first) ?? new Map<Second, Value>()).set(second, value));
  }

  /** The values, apart for each first key. */
  groups(): Value[][] {
    return Array.from(this.byFirst.values(), group => [...group.values()]);
  }
}
