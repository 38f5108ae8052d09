/** A small deterministic generator (Park and Miller), for simulations and generated circles. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = ((Math.abs(seed) * 7919 + 104_729) % 2_147_483_646) + 1;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  getFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
