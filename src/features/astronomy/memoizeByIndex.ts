const MAX_ENTRY_COUNT = 512;

/** Memoizes a pure function of an integer. The cache is cleared when it reaches `MAX_ENTRY_COUNT` entries. */
export function memoizeByIndex<Value>(computeValue: (index: number) => Value): (index: number) => Value {
  const valuesByIndex = new Map<number, Value>();
  return (index) => {
    const cachedValue = valuesByIndex.get(index);
    if (cachedValue !== undefined) return cachedValue;
    if (valuesByIndex.size >= MAX_ENTRY_COUNT) valuesByIndex.clear();
    const value = computeValue(index);
    valuesByIndex.set(index, value);
    return value;
  };
}
