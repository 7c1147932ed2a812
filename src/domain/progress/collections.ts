/** Groups `items` by key, in the order in which the keys first occur. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}

/** Caches the result of `calculate` for as long as its immutable `input` object is alive. */
export function memoizeByReference<Input extends object, Result extends object>(
  calculate: (input: Input) => Result,
): (input: Input) => Result {
  const resultsByInput = new WeakMap<Input, Result>();
  return (input) => {
    const result = resultsByInput.get(input) ?? calculate(input);
    resultsByInput.set(input, result);
    return result;
  };
}

/** Splits `items` into at most `maxGroupCount` consecutive groups whose sizes differ by at most 1. */
export function splitEvenly<Item>(items: readonly Item[], maxGroupCount: number): Item[][] {
  const groupCount = Math.min(maxGroupCount, items.length);
  const getStartIndex = (groupIndex: number): number => Math.floor((groupIndex * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}
