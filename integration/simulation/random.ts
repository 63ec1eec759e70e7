import { createHash } from "node:crypto";

export interface Random {
  /** From `minimum` to `maximum`, inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  /** Picks a key with a probability in proportion to its weight. */
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key;
}

export function createRandom(seed: number): Random {
  let drawCount = 0;
  const getFraction = () =>
    createHash("sha256").update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item;
  return {
    getInteger,
    pickItem,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickWeighted: <Key extends string>(weights: Record<Key, number>) =>
      pickItem(
        (Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key)),
      ),
  };
}
