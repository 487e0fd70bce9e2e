import { createHash } from 'node:crypto'

/** Repeatable random choices: each is a hash of the seed and a counter. */
export class Random {
  private counter = 0

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number {
    const digest = createHash('sha256').update(`${this.seed}/${this.counter++}`).digest()
    return digest.readUInt32BE() % limit
  }

  /** Returns undefined when `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.getInteger(items.length)] : undefined
  }

  rollPercent(percent: number): boolean {
    return this.getInteger(100) < percent
  }
}
