import fc from "fast-check";

import { createFakeStorage } from "@dev/fakes/createFakeStorage";

import { createAtomicStorage } from "./createAtomicStorage";

const FILE_VALUE = "f".repeat(2000);

function setUpFullDisk(entries, freeByteCount = 0) {
  const fakeStorage = Object.assign(createFakeStorage(entries), { freeByteCount });
  return { fakeStorage, storage: createAtomicStorage(fakeStorage) };
}

async function writeOtherKey(fakeStorage) {
  fakeStorage.freeByteCount = Infinity;
  await fakeStorage.setItem("other", "1");
}

test("without the wrapper, a later write persists a rejected write", async () => {
  const { fakeStorage } = setUpFullDisk({});
  await expect(fakeStorage.setItem("a", "1")).rejects.toThrow();

  await writeOtherKey(fakeStorage);

  expect(fakeStorage.entries.get("a")).toBe("1");
});

test("a later write persists no entry of a rejected batch", async () => {
  const { fakeStorage, storage } = setUpFullDisk({ a: "1" });
  await expect(storage.multiSet(Object.entries({ a: "2", b: "2" }))).rejects.toThrow();

  await writeOtherKey(fakeStorage);

  expect(Object.fromEntries(fakeStorage.entries)).toEqual({ a: "1", other: "1" });
});

test("a batch whose file fails leaves no inline value", async () => {
  const { fakeStorage, storage } = setUpFullDisk({}, 100);

  await expect(storage.multiSet(Object.entries({ a: "1", b: FILE_VALUE }))).rejects.toThrow();

  expect(fakeStorage.entries.size).toBe(0);
});

test("a concurrent read does not return a rejected value", async () => {
  const { storage } = setUpFullDisk({ a: "1" });

  const [, readResult] = await Promise.allSettled([storage.setItem("a", "2"), storage.getItem("a")]);

  expect(readResult.value).toBe("1");
});

test("a rejected write of a short value keeps the previous file", async () => {
  const { fakeStorage, storage } = setUpFullDisk({ a: FILE_VALUE });

  await expect(storage.setItem("a", "1")).rejects.toThrow();

  expect(fakeStorage.entries.get("a")).toBe(FILE_VALUE);
});

test("a removal resolves if the deleted file cannot be restored", async () => {
  const { storage } = setUpFullDisk({ a: FILE_VALUE });

  await expect(storage.multiRemove(["a"])).resolves.toBeUndefined();
});

test("a restart reads exactly the operations that resolved", async () => {
  const keys = ["a", "b", "c"];
  const operationArbitrary = fc.record({
    key: fc.constantFrom(...keys),
    valueLength: fc.constantFrom(null, 5, 900, 1500, 3000),
    freeByteCount: fc.constantFrom(0, 1000, 1600, Infinity),
  });
  const restartProperty = fc.asyncProperty(fc.array(operationArbitrary, { size: "medium" }), async (operations) => {
    const { fakeStorage, storage } = setUpFullDisk({});
    const expectedValues = { a: null, b: null, c: null };
    for (const [index, { key, valueLength, freeByteCount }] of operations.entries()) {
      fakeStorage.freeByteCount = freeByteCount;
      const value = valueLength === null ? null : String(index).padEnd(valueLength, "x");
      const [result] = await Promise.allSettled([
        value === null ? storage.multiRemove([key]) : storage.setItem(key, value),
      ]);
      if (result.status === "fulfilled") expectedValues[key] = value;
    }

    fakeStorage.discardMemory();

    const entries = (await storage.multiGet(keys)).map(([key, value]) => [key, value?.trimEnd() ?? null]);
    expect(Object.fromEntries(entries)).toEqual(expectedValues);
  });

  await fc.assert(restartProperty, { seed: 11, numRuns: 300 });
});
